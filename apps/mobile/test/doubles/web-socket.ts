import { WebSocket } from 'ws';

/** Where addresses of the made-up Wi-Fi are on loopback, as `host:port` to a port. */
export const lan = new Map();

/** `ws`, handing over bytes in the test's own ArrayBuffer, which under Jest is not Node's. */
export class JestWebSocket extends WebSocket {
  addEventListener(type, listener) {
    if (type !== 'message') return super.addEventListener(type, listener);
    this.on('message', (data, isBinary) =>
      listener({
        data: isBinary
          ? Uint8Array.from(new Uint8Array(data)).buffer
          : String(data),
      }),
    );
  }
}

/** React Native's WebSocket, kept to loopback: it sends an Origin, and cannot be closed while connecting. */
export class PhoneWebSocket extends JestWebSocket {
  constructor(url) {
    const { host, hostname, port } = new URL(url);
    const loopbackPort = hostname === '127.0.0.1' ? port : lan.get(host);
    if (!loopbackPort) throw new Error(`Nothing is at ${url}`);
    super(`ws://127.0.0.1:${loopbackPort}`, { origin: `http://${host}` });
  }
  close() {
    if (this.readyState !== WebSocket.CONNECTING) super.close();
  }
}
