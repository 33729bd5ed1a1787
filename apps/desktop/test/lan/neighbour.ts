// The second computer: once told that its network is up, it serves with --lan and hosts a session that echoes.
import { once } from 'node:events';
import { borrowPort, createLinkedDirectory } from '@group-music/desktop-link';
import { wrapWebSocket } from '@group-music/websocket';
import { WebSocket } from 'ws';
import { startDesktop } from '../../src/index.ts';

process.send('isolated');
await once(process, 'message');
const { value: desktop } = await startDesktop({
  port: 8470,
  sessionPort: 8471,
  lan: true,
  env: {},
  findWebRoot: async () => process.argv[2],
});
const openLink = (path) =>
  wrapWebSocket(
    new WebSocket(`ws://localhost:8470${path}`, { origin: desktop.url }),
  );
const { value: listener } = await borrowPort(openLink, (socket) => {
  socket.onmessage = (frame) => socket.send(frame);
});
const directory = createLinkedDirectory(openLink);
directory.publish({ sessionId: 'next-door', address: listener.addresses()[0] });
process.send('hosting');
process.on('message', directory.stop);
