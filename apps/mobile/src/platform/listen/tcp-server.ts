import { fail, ok, type Result } from '@group-music/protocol';
import TcpSocket from 'react-native-tcp-socket';

export interface TcpServer {
  readonly port: number;
  /** Safe to repeat, and to call after a failure. */
  close(): void;
}

export interface TcpServerHandlers {
  connected(socket: TcpSocket.Socket): void;
  /** The server has stopped accepting. */
  failed(): void;
}

/** One attempt to listen. Port 0 takes any that is free. */
export function openTcpServer(
  port: number,
  handlers: TcpServerHandlers,
): Promise<Result<TcpServer>> {
  return new Promise((resolve) => {
    let isOpen = false;
    const server = new TcpSocket.Server((socket) => {
      if (isOpen) handlers.connected(socket);
      else socket.destroy();
    });

    /** The library answers each error by closing again, which crashes Android and on iOS is another error. */
    function retire(): boolean {
      const wasOpen = isOpen;
      isOpen = false;
      server._errorListener?.remove();
      server._listeningListener?.remove();
      return wasOpen;
    }

    server.on('error', (cause) => {
      if (retire()) handlers.failed();
      else resolve(fail(new Error(String(cause))));
    });
    server.listen({ port, host: '0.0.0.0', reuseAddress: true }, () => {
      isOpen = true;
      resolve(
        ok({
          port: server.address()?.port ?? port,
          close: () => void (retire() && server.close()),
        }),
      );
    });
  });
}
