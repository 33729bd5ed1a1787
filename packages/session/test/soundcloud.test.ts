import { soundCloudTrack } from '@group-music/protocol';
import { describe, expect, test, vi } from 'vitest';
import { soundCloudSong, startPlayingParty } from './support/party.ts';

const cloud = soundCloudSong('Cloud');
const snippet = soundCloudSong('Snippet', { streamable: false });

async function partyWithCloudQueued() {
  const party = await startPlayingParty({ soundCloudSongs: [cloud, snippet] });
  const bo = await party.join('bo');
  bo.session.add(soundCloudTrack(cloud));
  await party.settle();
  bo.add('X');
  await party.settle();
  return { ...party, bo };
}

describe('SoundCloud', () => {
  test('a guest searches through the host, and hears of its failures', async () => {
    const { bo, soundCloud, settle } = await partyWithCloudQueued();
    const found = bo.session.searchSoundCloud('cloud');
    await settle();
    expect((await found).value).toEqual([cloud]);

    soundCloud.failure = 'slow';
    const failed = bo.session.searchSoundCloud('cloud');
    await settle();
    expect((await failed).error).toBe('slow');

    const dropped = bo.session.searchSoundCloud('cloud');
    bo.pair.drop();
    await settle();
    expect((await dropped).error).toBe('offline');
  });

  test('details come from SoundCloud, whatever the guest claims', async () => {
    const { host, join, settle } = await startPlayingParty({
      soundCloudSongs: [cloud, snippet],
    });
    const bo = await join('bo');
    bo.session.add(soundCloudTrack({ ...cloud, title: 'Forged' }));
    bo.session.add(soundCloudTrack({ ...snippet, streamable: true }));
    await settle();
    for (const each of [host, bo]) {
      expect(each.view().queue).toMatchObject([
        { track: soundCloudTrack(cloud), ownerName: null },
      ]);
    }
    expect(bo.notices).toEqual([expect.stringMatching(/whole track/)]);
  });

  test('a slow lookup holds up no vote', async () => {
    const { host, join, settle, soundCloud } = await startPlayingParty();
    const bo = await join('bo');
    host.add('X');
    await settle();
    soundCloud.track = () => new Promise(() => {});
    bo.session.add(soundCloudTrack(cloud));
    bo.vote('X', 1);
    await settle();
    expect(host.item('X').score).toBe(1);
    expect(bo.titles()).toEqual(['X', 'Cloud']);
  });

  test('the waiting link is renewed about every three minutes, on player events alone', async () => {
    const { host, bo, player, clock, soundCloud } =
      await partyWithCloudQueued();
    const streamUrl = vi.spyOn(soundCloud, 'streamUrl');
    const first = player.next.uri;
    await bo.session.close();
    host.clock.timersStopped = true;
    for (let second = 0; second < 400; second++) {
      await clock.advance(1_000);
      player.playFor(1_000);
    }
    expect(streamUrl).toHaveBeenCalledTimes(2);
    expect(player.next.uri).not.toBe(first);
  });

  test('an expired link is resolved once more and resumes in place; a second failure skips', async () => {
    const { host, player, settle } = await partyWithCloudQueued();
    player.finish();
    await settle();
    const expired = player.current.uri;
    player.playFor(90_000);
    player.fail();
    await settle();
    expect(player.current).toMatchObject({
      title: 'Cloud',
      uri: expect.not.stringContaining(expired),
    });
    expect(player.positionMs).toBe(90_000);
    player.fail();
    await settle();
    expect(host.playing()).toBe('X');
  });

  test('with the host offline, an item keeps its place until its turn, then is skipped', async () => {
    const { host, bo, player, clock, settle, soundCloud } =
      await partyWithCloudQueued();
    soundCloud.failure = 'offline';
    await clock.advance(200_000);
    expect([host.titles(), player.next.title]).toEqual([['Cloud', 'X'], 'X']);
    player.finish();
    await settle();
    expect(host.playing()).toBe('X');
    expect(bo.notices).toEqual([
      'Skipped “Cloud”: the host can’t reach SoundCloud.',
    ]);
  });

  test('it plays after all if the host is back online in time', async () => {
    const { player, clock, soundCloud } = await partyWithCloudQueued();
    soundCloud.failure = 'offline';
    await clock.advance(200_000);
    soundCloud.failure = null;
    await clock.advance(16_000);
    expect(player.next.title).toBe('Cloud');
  });
});
