import { fail } from '@group-music/protocol';
import { expect, test } from 'vitest';
import { NIGHT_DRIVE, useWorld } from './setup.ts';
import { apiError, json, redirect } from './support/server.ts';

const world = useWorld();
const resolve = () => world.client.streamUrl(NIGHT_DRIVE);
const format = async () =>
  new URL((await resolve()).value).searchParams.get('format');

test('the address plays with no headers until it expires, and a new one plays', async () => {
  const { fetch } = world.server;
  const { value: link } = await resolve();
  expect(link).toMatch(/^https:\/\/playback\..*\.m3u8\?/);
  expect(await (await fetch(link)).text()).toContain('segment-0.m4s');
  const segment = new URL('segment-0.m4s', link).href;
  expect((await fetch(segment)).status).toBe(200);

  world.server.expireLinks();
  expect((await fetch(link)).status).toBe(403);
  expect((await fetch(segment)).status).toBe(403);
  expect((await fetch((await resolve()).value)).status).toBe(200);
});

test.each([
  [['mp3_128', 'aac_96', 'aac_160'], 'aac_160'],
  [['mp3_128', 'aac_96'], 'aac_96'],
  [['mp3_128'], 'mp3_128'],
])('of %j it takes %s', async (formats, best) => {
  world.server.library.formats = formats;
  expect(await format()).toBe(best);
});

test('a format that is refused gives way to the next', async () => {
  world.server.override(/aac_160/, apiError(403));
  expect(await format()).toBe('aac_96');
});

test.each([
  ['a snippet', 'soundcloud:tracks:3000000003'],
  ['a blocked track', 'soundcloud:tracks:3000000004'],
  ['a removed track', 'soundcloud:tracks:9'],
])('%s is not playable', async (_, urn) => {
  expect(await world.client.streamUrl(urn)).toEqual(fail('notPlayable'));
});

test.each(['', '..', '1/../../me', '1?x', '1#x', '1%2f'])(
  'the URN %j is refused unsent',
  async (urn) => {
    expect(await world.client.track(urn)).toEqual(fail('notPlayable'));
    expect(await world.client.streamUrl(urn)).toEqual(fail('notPlayable'));
    expect(world.server.requests).toEqual([]);
  },
);

test.each([
  'http://cdn.invalid/a.m3u8',
  'file:///a.m3u8',
  'https://cdn.invalid/a.mp3',
  'https://cdn.invalid/a?b.m3u8',
])('a redirect to %s never reaches the player', async (location) => {
  world.server.override(/hls$/, redirect(location), 3);
  expect(await resolve()).toEqual(fail('notPlayable'));
});

test('a stream on another host is not sent the token', async () => {
  const streams = { hls_aac_160_url: 'https://other.invalid/hls' };
  world.server.override(/streams$/, json(200, streams));
  expect(await resolve()).toEqual(fail('notPlayable'));
});

test('a redirect loop ends', async () => {
  const loop = redirect('https://api.soundcloud.com/hls');
  world.server.override(/hls$/, loop, 100);
  expect(await resolve()).toEqual(fail('serviceError'));
  expect(world.server.requests).toHaveLength(5);
});
