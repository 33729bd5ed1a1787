import { fail } from '@group-music/protocol';
import { expect, test } from 'vitest';
import { loopbackService } from '../src/index.ts';
import { HOUR, MINUTE, NIGHT_DRIVE, useWorld } from './setup.ts';
import { apiError, hang, hangInBody } from './support/server.ts';

const world = useWorld();
const search = () => world.client.search('night');

/** Resolves, once the server has left a request hanging, with a promise of the connection's end. */
function hangAt(path) {
  return new Promise((resolve) => {
    world.server.override(path, (response) => {
      hang(response);
      resolve({ closed: new Promise((done) => response.on('close', done)) });
    });
  });
}

test('offline is told, and the next call works', async () => {
  world.server.setOffline(true);
  expect(await search()).toEqual(fail('offline'));
  world.server.setOffline(false);
  expect((await search()).ok).toBe(true);
});

test.each([
  ['the token endpoint', /token/],
  ['the API', /tracks/],
])('a hang in %s is slow, and is hung up on', async (_, path) => {
  const hung = hangAt(path);
  const answer = search();
  const { closed } = await hung;
  world.clock.advance(8_000);
  expect(await answer).toEqual(fail('slow'));
  await closed;
  expect((await search()).ok).toBe(true);
});

test('a hang after the headers is slow too', async () => {
  world.server.override(/token/, hangInBody);
  const client = world.launch({
    async fetch(url, init) {
      const response = await world.server.fetch(url, init);
      setImmediate(() => world.clock.advance(8_000));
      return response;
    },
  });
  expect(await client.search('night')).toEqual(fail('slow'));
});

test('a call of several slow requests ends at its deadline', async () => {
  world.server.override(/tracks/, (response) => {
    world.clock.advance(6_000);
    apiError(401)(response);
  });
  const hung = hangAt(/tracks/);
  const answer = search();
  await hung;
  world.clock.advance(4_000);
  expect(await answer).toEqual(fail('slow'));
});

test.each([
  [{}, MINUTE],
  [{ 'Retry-After': '5' }, 5_000],
  [{ 'X-Ratelimit-Reset': '1800000120' }, 2 * MINUTE],
  [{ 'X-Ratelimit-Reset': '-1' }, MINUTE],
  [{ 'Retry-After': '86400' }, 15 * MINUTE],
])('a 429 with %j pauses for %i ms', async (headers, ms) => {
  world.server.override(/tracks/, apiError(429, headers));
  expect(await search()).toEqual(fail('rateLimited'));
  world.clock.advance(ms - 1);
  expect(await search()).toEqual(fail('rateLimited'));
  expect(world.server.requests).toHaveLength(2);
  world.clock.advance(1);
  expect((await search()).ok).toBe(true);
});

test('setting the clock back does not prolong a pause', async () => {
  world.server.override(/tracks/, apiError(429));
  await search();
  world.clock.advance(-HOUR);
  expect((await search()).ok).toBe(true);
});

test('a spent stream quota leaves search working', async () => {
  world.server.override(/streams/, apiError(429));
  expect(await world.client.streamUrl(NIGHT_DRIVE)).toEqual(
    fail('rateLimited'),
  );
  expect((await search()).ok).toBe(true);
});

test.each([
  'http://test.invalid:80',
  'http://127.0.0.1.invalid:80',
  'http://127.0.0.1:80@test.invalid',
  'http://127.0.0.1:80/path',
  '127.0.0.1:80',
])('%s is no test origin', (origin) => {
  expect(loopbackService(origin)).toBeNull();
});
