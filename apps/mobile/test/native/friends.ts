// Other people's devices: real engines on real `ws` sockets, with timers of their own.
import { once } from 'node:events';
import { clearTimeout, setTimeout } from 'node:timers';
import { localTrack } from '@group-music/protocol';
import { askSummary, hostSession, joinSession } from '@group-music/session';
import {
  createFakePlayer,
  createMemoryCache,
  createMemoryLibrary,
} from '@group-music/session/testing';
import { wrapWebSocket } from '@group-music/websocket';
import { WebSocketServer } from 'ws';
import { JestWebSocket, lan } from '../doubles/web-socket';
import { mdns } from '../doubles/zeroconf';

const clock = {
  now: () => Date.now(),
  after(ms, task) {
    const handle = setTimeout(task, ms);
    return () => clearTimeout(handle);
  },
};
const cleanUps = [];

afterEach(async () => {
  for (const cleanUp of cleanUps.splice(0)) await cleanUp();
});

/** Several chunks long, and different for each title. */
export const bytesOf = (title) =>
  Uint8Array.from(
    { length: 200_000 },
    (_, at) => (at % 251) ^ title.charCodeAt(at % title.length),
  );

/** Joins the phone's session as Ben, and gives `add(title)` for his songs. */
export async function benJoins(port, titles) {
  const connect = () =>
    wrapWebSocket(new JestWebSocket(`ws://127.0.0.1:${port}`));
  const summary = await askSummary(connect(), clock);
  const session = joinSession({
    sessionId: summary.value.sessionId,
    profile: { deviceId: 'ben', displayName: 'Ben' },
    secret: 'a-secret-of-bens',
    runId: 'run',
    clock,
    connect,
  });
  cleanUps.push(() => session.close());
  const entryOf = (title) => ({
    assetId: title,
    title,
    artist: 'The Bens',
    album: 'Live',
    durationMs: 180_000,
  });
  session.share(
    createMemoryLibrary(
      titles.map((title) => ({ ...entryOf(title), bytes: bytesOf(title) })),
    ),
  );
  return {
    session,
    add: (title) => session.add(localTrack('ben', entryOf(title))),
  };
}

/** A session for the phone to join, hosted by Cleo. */
export async function cleoHosts() {
  const session = hostSession({
    sessionId: 'cleos-party',
    profile: { deviceId: 'cleo', displayName: 'Cleo' },
    clock,
    player: createFakePlayer(),
    cache: createMemoryCache(),
    readCover: async () => null,
    soundCloud: null,
  });
  const server = new WebSocketServer({
    host: '127.0.0.1',
    port: 0,
    WebSocket: JestWebSocket,
  });
  server.on('connection', (socket) => {
    session.accept(wrapWebSocket(socket));
    // An accepted socket is open already, and never says so.
    socket.emit('open');
  });
  cleanUps.push(
    () => session.close(),
    () => server.close(),
  );
  await once(server, 'listening');
  const ip = '192.168.1.30';
  lan.set(`${ip}:8471`, server.address().port);
  mdns.announce({
    name: 'cleo',
    port: 8471,
    addresses: [ip],
    txt: { id: session.id, v: '1', ip },
  });
  return session;
}
