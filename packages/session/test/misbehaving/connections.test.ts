import { once } from 'node:events';
import { connect } from 'node:net';
import { LIMITS } from '@group-music/protocol';
import { describe, expect, onTestFinished, test } from 'vitest';
import { song } from '../support/party.ts';
import { eventually, startLoopbackParty } from './loopback.ts';

describe('a connection without a hello', () => {
  test('has 10 seconds', async () => {
    const party = await startLoopbackParty();
    const [slow, silent] = ['slow', 'silent'].map(party.connect);
    const bare = connect(party.port, '127.0.0.1').resume();
    const bareClosed = once(bare, 'close');
    onTestFinished(() => bare.destroy());
    await eventually(() => expect(party.connections.size).toBe(4));

    await party.clock.advance(9_500);
    slow.hello();
    await slow.next('state');
    await party.clock.advance(500);
    expect(await silent.dismissal()).toBe('No hello within 10 seconds.');
    await bareClosed;
    await party.expectMusicToGoOn();
  });

  test('locks nobody out, however many there are', async () => {
    const party = await startLoopbackParty();
    const first = party.connect('first');
    await once(first.webSocket, 'open');
    for (let count = 0; count < 300; count++)
      await once(party.connect('idle').webSocket, 'open');
    expect(await first.dismissal()).toMatch(/Too many connections/);
    expect((await party.join('late')).view().status).toBe('open');
    await eventually(() => expect(party.connections.size).toBeLessThan(70));
    await party.expectMusicToGoOn();
  });
});

test('a guest that never reads is dropped before it fills the host’s memory', async () => {
  const tag = 'x'.repeat(LIMITS.tagLength);
  const hostSongs = Array.from({ length: LIMITS.pageTracks }, (_, index) =>
    song(`s${index}`, 1, { artist: tag, album: tag }),
  );
  const party = await startLoopbackParty({ hostSongs });
  const deaf = await party.admit('deaf');
  deaf.webSocket.pause();
  // Each answer is 150 KB, so all of them would be 750 MB.
  for (let count = 0; count < 5_000; count++)
    deaf.send('libraryRequest', { ownerId: 'host', revision: 1, page: 0 });
  await eventually(() => expect(party.connections.size).toBe(1));
  await party.expectMusicToGoOn();
});

test('a guest that announces its library without end is dropped', async () => {
  const party = await startLoopbackParty();
  const rogue = await party.admit('rogue');
  for (let count = 0; count <= LIMITS.actionBurst; count++)
    rogue.send('share', { library: { revision: 1, trackCount: 0 } });
  expect((await rogue.closed)[0]).toBe(1000);
  await party.expectMusicToGoOn();
});

test('a guest that comes and goes without end is turned away', async () => {
  const party = await startLoopbackParty();
  for (let count = 0; count <= LIMITS.actionBurst; count++) {
    const rogue = await party.admit('rogue');
    rogue.send('leave');
    await rogue.closed;
  }
  const rogue = party.connect('rogue');
  rogue.hello();
  expect(await rogue.dismissal()).toMatch(/^Slow down/);
  await party.expectMusicToGoOn();
});
