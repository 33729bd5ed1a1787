import { acceptWebSocket } from '../src/index.ts';

export const SEED = 6455;
export const utf8 = (text) => new TextEncoder().encode(text);
export const join = (...parts) => new Uint8Array(Buffer.concat(parts));

export function request(headers = {}, requestLine = 'GET / HTTP/1.1') {
  const lines = Object.entries({
    Host: '192.168.1.20:8471',
    Upgrade: 'websocket',
    Connection: 'Upgrade',
    'Sec-WebSocket-Key': 'AAECAwQFBgcICQoLDA0ODw==',
    'Sec-WebSocket-Version': '13',
    ...headers,
  })
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}: ${value}`);
  return utf8([requestLine, ...lines, '', ''].join('\r\n'));
}

export function clientHeader(firstByte, length) {
  if (length < 126) return Uint8Array.of(firstByte, 0x80 | length);
  if (length < 65_536) {
    return Uint8Array.of(firstByte, 0xfe, length >> 8, length);
  }
  const header = Buffer.from([firstByte, 0xff, 0, 0, 0, 0, 0, 0, 0, 0]);
  header.writeBigUInt64BE(BigInt(length), 2);
  return header;
}

export function clientFrame(firstByte, payload = [], key = [7, 99, 200, 41]) {
  const masked = Uint8Array.from(payload, (byte, at) => byte ^ key[at % 4]);
  const header = clientHeader(firstByte, masked.length);
  return join(header, Uint8Array.from(key), masked);
}

/** A server on a stream that, like a phone's, loses what is unsent when it is closed. */
export function serve({ isReading = true } = {}) {
  const unsent = [];
  const peer = { received: [], messages: [], closes: 0, streamCloses: 0 };
  const stream = {
    ondata: null,
    onclose: null,
    write(bytes, done) {
      if (peer.streamCloses > 0) throw new Error('Write after close');
      unsent.push({ bytes, done });
      if (isReading) queueMicrotask(() => peer.read());
    },
    close() {
      peer.streamCloses++;
      unsent.length = 0;
    },
  };
  peer.stream = stream;
  peer.socket = acceptWebSocket(stream);
  peer.socket.onmessage = (frame) => peer.messages.push(frame);
  peer.socket.onclose = () => peer.closes++;
  peer.feed = (...parts) => {
    for (const part of parts) stream.ondata?.(part);
  };
  peer.read = (count = unsent.length) => {
    for (const { bytes, done } of unsent.splice(0, count)) {
      peer.received.push(bytes);
      done();
    }
  };
  peer.status = () =>
    Number(Buffer.from(peer.received[0]).toString().slice(9, 12));
  peer.closeCode = () => {
    const frame = peer.received.find((bytes) => bytes[0] === 0x88);
    return frame && frame[2] * 256 + frame[3];
  };
  return peer;
}

export function serveOpen(options) {
  const peer = serve(options);
  peer.feed(request());
  return peer;
}
