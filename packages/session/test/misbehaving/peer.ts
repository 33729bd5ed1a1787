import { EventEmitter, once } from 'node:events';
import {
  decodeMessage,
  encodeMessage,
  libraryPageTable,
  PROTOCOL_VERSION,
} from '@group-music/protocol';
import { onTestFinished } from 'vitest';
import { SESSION_ID, song } from '../support/party.ts';

/** One end of a `ws` connection that says whatever the test tells it to. */
export function createPeer(webSocket, senderId) {
  const inbox = [];
  const arrivals = new EventEmitter();
  const unsent = [];
  let lastSeq = 0;
  onTestFinished(() => webSocket.terminate());
  // A reset is followed by `close`.
  webSocket.on('error', () => {});
  webSocket.on('open', () => {
    for (const frame of unsent) webSocket.send(frame);
  });
  webSocket.on('message', (data, isBinary) => {
    const message = decodeMessage(isBinary ? data : data.toString()).value;
    // Only the latest state is kept, so that the memory measured is the host's.
    const stale = inbox.findIndex(({ type }) => type === 'state');
    if (message.type === 'state' && stale >= 0) inbox.splice(stale, 1);
    inbox.push(message);
    arrivals.emit('message');
  });

  const peer = {
    webSocket,
    inbox,
    /** Resolves with the close code and reason. */
    closed: new Promise((resolve) =>
      webSocket.on('close', (code, reason) => resolve([code, `${reason}`])),
    ),

    sendFrame(frame) {
      if (webSocket.readyState === webSocket.CONNECTING) unsent.push(frame);
      else webSocket.send(frame);
    },

    send(type, payload = {}, claims = {}) {
      const envelope = { sessionId: SESSION_ID, senderId, seq: 0, ...claims };
      peer.sendFrame(encodeMessage(envelope, { type, payload }));
    },

    act: (type, payload, claims) =>
      peer.send(type, payload, { seq: ++lastSeq, ...claims }),

    hello: (changes) =>
      peer.send('hello', {
        version: PROTOCOL_VERSION,
        name: senderId,
        secret: 'secret',
        runId: 'scripted',
        ...changes,
      }),

    /** Takes the oldest message of a type, and gives its payload. */
    async next(wanted) {
      for (;;) {
        const index = inbox.findIndex(({ type }) => type === wanted);
        if (index >= 0) return inbox.splice(index, 1)[0].payload;
        await once(arrivals, 'message');
      }
    },

    /** Resolves once the host has dealt with all that was sent before. */
    async roundTrip() {
      peer.send('heartbeat');
      await peer.next('heartbeat');
    },

    /** What the host said as it hung up. */
    async dismissal() {
      await peer.closed;
      return inbox.find(({ payload }) => payload.seq === null)?.payload.text;
    },

    async sharePage(tracks, trackCount = 1) {
      peer.send('share', { library: { revision: 1, trackCount } });
      peer.send('library', { ...(await peer.next('libraryRequest')), tracks });
    },

    /** Shares one song, queues it and describes its file. Gives the transfer's id. */
    async offer(size, { title = `Song of ${senderId}`, ...info } = {}) {
      const entry = song(title, 1, { assetId: 'song' });
      await peer.sharePage(libraryPageTable.write([entry]));
      peer.act('queueAdd', { trackId: `${senderId}:song` });
      const { transferId } = await peer.next('fileRequest');
      const file = { size, extension: 'mp3', version: '1', ...info };
      peer.send('fileInfo', { transferId, ...file });
      return transferId;
    },
  };
  return peer;
}
