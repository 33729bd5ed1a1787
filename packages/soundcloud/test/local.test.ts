import { fail, ok } from '@group-music/protocol';
import { expect, test } from 'vitest';
import { parseTrack } from '../src/parse-track.ts';
import { createLocalSoundCloud } from '../src/testing/index.ts';
import { CATALOGUE } from './support/server.ts';

const tracks = CATALOGUE.map(parseTrack);
const [whole, , snippet] = tracks;

test('the local client answers from its tracks, with a new address each time', async () => {
  const local = createLocalSoundCloud(tracks);
  expect(await local.search('DRIVE')).toEqual(ok([whole]));
  expect(await local.track(whole.urn)).toEqual(ok(whole));
  expect(await local.streamUrl(snippet.urn)).toEqual(fail('notPlayable'));
  expect(await local.streamUrl(whole.urn)).not.toEqual(
    await local.streamUrl(whole.urn),
  );
});

test('its failure applies to every call', async () => {
  const local = createLocalSoundCloud(tracks);
  local.failure = 'offline';
  for (const call of [local.search, local.track, local.streamUrl]) {
    expect(await call(whole.urn)).toEqual(fail('offline'));
  }
});
