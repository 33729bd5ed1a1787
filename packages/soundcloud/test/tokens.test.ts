import { fail } from '@group-music/protocol';
import { expect, test } from 'vitest';
import { HOUR, MINUTE, NIGHT_DRIVE, useWorld } from './setup.ts';
import {
  apiError,
  htmlError,
  json,
  OTHER_KEY,
  TEST_KEY,
} from './support/server.ts';

const world = useWorld();
const ask = (client = world.client) => client.track(NIGHT_DRIVE);
const works = async (client?) => (await ask(client)).ok;
const manyWork = async () =>
  (await Promise.all(Array.from({ length: 8 }, () => works()))).every(Boolean);

test('calls at once share one grant, and then one refresh', async () => {
  expect(await manyWork()).toBe(true);
  world.clock.advance(HOUR);
  expect(await manyWork()).toBe(true);
  world.server.revokeAccessTokens();
  expect(await manyWork()).toBe(true);
  expect(world.server.counts).toEqual({ grants: 1, refreshes: 2 });
});

test('later launches use the kept tokens', async () => {
  for (let launch = 0; launch < 4; launch++) {
    expect(await works(world.launch())).toBe(true);
    world.clock.advance(40 * MINUTE);
  }
  expect(world.server.counts).toEqual({ grants: 1, refreshes: 1 });
  expect(world.store.text).not.toContain(TEST_KEY.clientSecret);
});

test('two processes with one store pick up each other’s refresh', async () => {
  const second = world.launch();
  for (const client of [world.client, second, second, world.client]) {
    expect(await works(client)).toBe(true);
    world.clock.advance(HOUR);
  }
  expect(world.server.counts).toEqual({ grants: 1, refreshes: 3 });
});

test('another key does not use the kept tokens', async () => {
  await ask();
  expect(await works(world.launch({ key: OTHER_KEY }))).toBe(true);
  expect(world.server.counts.grants).toBe(2);
});

test.each(['', '{', 'null', '{"owner":1}'])(
  'a store that holds %j counts as empty',
  async (text) => {
    world.store.text = text;
    expect(await works()).toBe(true);
  },
);

test('a broken store costs one grant', async () => {
  const broken = () => Promise.reject(new Error('locked'));
  const client = world.launch({ store: { read: broken, write: broken } });
  await ask(client);
  world.clock.advance(HOUR);
  expect(await works(client)).toBe(true);
  expect(world.server.counts).toEqual({ grants: 1, refreshes: 1 });
});

test('a 401 is retried once only', async () => {
  world.server.override(/^\/tracks/, apiError(401), 5);
  expect(await ask()).toEqual(fail('serviceError'));
  expect(world.server.counts).toEqual({ grants: 1, refreshes: 1 });
});

test.each([
  ['spent', () => world.server.revokeRefreshTokens()],
  ['met by HTML', () => world.server.override(/token/, htmlError(403))],
])('a refresh that is %s falls back to a grant', async (_, spoil) => {
  await ask();
  world.clock.advance(HOUR);
  spoil();
  expect(await works()).toBe(true);
  expect(world.server.counts).toEqual({ grants: 2, refreshes: 0 });
});

test('being offline keeps the refresh token', async () => {
  await ask();
  world.clock.advance(HOUR);
  world.server.setOffline(true);
  expect(await ask()).toEqual(fail('offline'));
  world.server.setOffline(false);
  expect(await works()).toBe(true);
  expect(world.server.counts).toEqual({ grants: 1, refreshes: 1 });
});

test('at most 10 grants are made in 12 hours, across launches', async () => {
  let last: unknown;
  for (let launch = 0; launch < 15; launch++) {
    world.server.revokeAccessTokens();
    world.server.revokeRefreshTokens();
    last = await ask(world.launch());
  }
  expect(last).toEqual(fail('rateLimited'));
  expect(world.server.counts.grants).toBe(10);
  world.clock.advance(12 * HOUR);
  expect(await works()).toBe(true);
});

test('a refused key is not tried again for a minute', async () => {
  const client = world.launch({ key: { ...TEST_KEY, clientSecret: 'wrong' } });
  expect(await ask(client)).toEqual(fail('keyRefused'));
  expect(await client.authorise()).toEqual(fail('keyRefused'));
  expect(world.server.requests).toHaveLength(1);
  world.clock.advance(MINUTE);
  await ask(client);
  expect(world.server.requests).toHaveLength(2);
});

test('a key that no header could carry is refused unsent', async () => {
  const client = world.launch({ key: { ...TEST_KEY, clientId: '鍵\r\n' } });
  expect(await ask(client)).toEqual(fail('keyRefused'));
  expect(world.server.requests).toEqual([]);
});

test('a 429 from the token endpoint pauses grants', async () => {
  world.server.override(/token/, json(429, { error: 'rate_limit_exceeded' }));
  expect(await ask()).toEqual(fail('rateLimited'));
  expect(await world.client.search('night')).toEqual(fail('rateLimited'));
  world.clock.advance(MINUTE);
  expect(await works()).toBe(true);
});

test.each([{}, { access_token: 'a\nb' }, null])(
  'the token answer %j is a service error',
  async (body) => {
    world.server.override(/token/, json(200, body));
    expect(await ask()).toEqual(fail('serviceError'));
  },
);
