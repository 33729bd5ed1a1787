import { attempt } from '@group-music/protocol';
import type { ByteStream } from '@group-music/websocket';
import type TcpSocket from 'react-native-tcp-socket';

export function byteStreamOf(socket: TcpSocket.Socket): ByteStream {
  const stream: ByteStream = {
    ondata: null,
    onclose: null,
    write(bytes, done) {
      // Throws once the socket is destroyed, which has been or will be reported.
      attempt(() =>
        socket.write(bytes, undefined, (error) => {
          if (!error) done();
        }),
      );
    },
    close: () => void socket.destroy(),
  };
  socket.setNoDelay(true);
  socket.on('data', (bytes) => {
    if (typeof bytes !== 'string') stream.ondata?.(bytes);
  });
  socket.on('error', () => stream.onclose?.());
  socket.on('close', () => stream.onclose?.());
  return stream;
}
