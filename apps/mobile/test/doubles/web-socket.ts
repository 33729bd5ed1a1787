import { WebSocket as NodeWebSocket } from 'ws';

/** React Native's WebSocket on a real loopback connection: it sends an Origin, and cannot be closed while connecting. */
export class PhoneWebSocket extends NodeWebSocket {
  constructor(url) {
    if (new URL(url).hostname !== '127.0.0.1')
      throw new Error(`Not on loopback: ${url}`);
    super(url, { origin: url.replace('ws:', 'http:') });
  }
  close() {
    if (this.readyState !== NodeWebSocket.CONNECTING) super.close();
  }
  addEventListener(type, listener) {
    if (type !== 'message') return super.addEventListener(type, listener);
    // Jest's ArrayBuffer is not Node's, so the bytes are copied into one that the app recognises.
    this.on('message', (data, isBinary) =>
      listener({
        data: isBinary
          ? Uint8Array.from(new Uint8Array(data)).buffer
          : String(data),
      }),
    );
  }
}
