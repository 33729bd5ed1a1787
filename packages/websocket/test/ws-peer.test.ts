import { once } from 'node:events';
import { createServer, type Server } from 'node:net';
import { LIMITS, type Socket } from '@group-music/protocol';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { acceptWebSocket, wrapWebSocket } from '../src/index.ts';

let server: Server;
let url: string;
let onSocket: (socket: Socket) => void;

beforeEach(async () => {
  onSocket = (socket) => {
    socket.onmessage = (frame) => socket.send(frame);
  };
  server = createServer({ noDelay: true }, (tcp) => {
    const stream = {
      write: (bytes, done) => tcp.write(bytes, done),
      close: () => tcp.destroy(),
    };
    tcp.on('data', (bytes) => stream.ondata?.(bytes));
    tcp.on('close', () => stream.onclose?.());
    tcp.on('error', () => {});
    onSocket(acceptWebSocket(stream));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  url = `ws://127.0.0.1:${server.address().port}`;
});

// This waits for every connection, so a test that leaves one open fails.
afterEach(() => new Promise((resolve) => server.close(resolve)));

async function open() {
  const client = new WebSocket(url);
  await once(client, 'open');
  return client;
}

test.each([0, 1, 125, 126, 65_535, 65_536, LIMITS.messageBytes])(
  'echoes %i bytes to ws, as text and as binary',
  async (size) => {
    const client = await open();
    const bytes = Buffer.alloc(size, 'abcdefg');
    for (const binary of [true, false]) {
      client.send(bytes, { binary });
      const [data, isBinary] = await once(client, 'message');
      expect([data.equals(bytes), isBinary]).toEqual([true, binary]);
    }
    client.close();
  },
);

test('answers a ping between fragments, and a close with its code', async () => {
  const client = await open();
  const answers = Promise.all([once(client, 'pong'), once(client, 'message')]);
  client.send('Sigur ', { fin: false });
  client.ping('there?');
  client.send('Rós');
  expect((await answers).map(([data]) => String(data))).toEqual([
    'there?',
    'Sigur Rós',
  ]);
  client.close(1001);
  expect((await once(client, 'close'))[0]).toBe(1001);
});

test('tells ws the limit that its message passed', async () => {
  const client = await open();
  client.send(Buffer.alloc(LIMITS.messageBytes + 1));
  const [code, reason] = await once(client, 'close');
  expect([code, String(reason)]).toEqual([
    1009,
    'A message is at most 1048576 bytes',
  ]);
});

function record(socket) {
  const frames = [];
  socket.onmessage = (frame) => frames.push(frame);
  return new Promise((resolve) => {
    socket.onclose = () => resolve(frames);
  });
}

for (const [name, Client] of [
  ['ws', WebSocket],
  ['the standard client', globalThis.WebSocket],
]) {
  test(`${name}, wrapped, gets all that the server sent before closing`, async () => {
    onSocket = (socket) => {
      socket.send('end');
      socket.send(Uint8Array.of(1, 2, 3).subarray(1));
      socket.close();
    };
    expect(await record(wrapWebSocket(new Client(url)))).toEqual([
      'end',
      Uint8Array.of(2, 3),
    ]);
  });

  test(`${name}, wrapped, delivers what it sent while connecting, then closes`, async () => {
    const received = new Promise((resolve) => {
      onSocket = (socket) => resolve(record(socket));
    });
    const socket = wrapWebSocket(new Client(url));
    socket.onclose = vi.fn();
    socket.send('hello');
    socket.send(Uint8Array.of(1, 2, 3).subarray(1));
    socket.close();
    expect(await received).toEqual(['hello', Uint8Array.of(2, 3)]);
    expect(socket.onclose).not.toHaveBeenCalled();
  });

  test(`${name}, wrapped, reports a connection that never opens`, async () => {
    onSocket = (socket) => socket.close();
    expect(await record(wrapWebSocket(new Client(url)))).toEqual([]);
  });
}
