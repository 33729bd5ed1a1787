// The page's adapter, through the desktop's routes, to the loopback SoundCloud.
import { once } from 'node:events';
import { readFile, stat } from 'node:fs/promises';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { fail } from '@group-music/protocol';
import {
  htmlError,
  json,
  startSoundCloudServer,
  TEST_KEY,
} from '@group-music/soundcloud/test-server';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { soundCloud } from '@/platform/soundcloud.web';
import { createSoundCloudRoutes } from '../../../desktop/src/soundcloud/routes.ts';

const NIGHT_DRIVE = 'soundcloud:tracks:3000000001';
const nodeFetch = fetch;
const search = () => soundCloud.client.search('night');

let service: Awaited<ReturnType<typeof startSoundCloudServer>>;
let desktop: ReturnType<typeof createServer>;
let handle: ReturnType<typeof createSoundCloudRoutes>;

beforeEach(async () => {
  service = await startSoundCloudServer();
  handle = createSoundCloudRoutes(service.env);
  desktop = createServer((request, response) => handle(request, response));
  await once(desktop.listen(0, '127.0.0.1'), 'listening');
  const page = `http://127.0.0.1:${desktop.address().port}`;
  vi.stubGlobal('fetch', (url, init) => nodeFetch(new URL(url, page), init));
  vi.stubGlobal('navigator', { onLine: true });
});

afterEach(async () => {
  vi.unstubAllGlobals();
  desktop.close().closeAllConnections();
  await service.close();
});

test('the page searches, reads a track and gets a stream that it may fetch', async () => {
  expect(await soundCloud.hasKey()).toBe(true);
  expect((await search()).value).toHaveLength(3);
  const track = await soundCloud.client.track(NIGHT_DRIVE);
  expect(track.value.title).toBe('Night Drive');
  const link = await soundCloud.client.streamUrl(NIGHT_DRIVE);
  const playlist = await fetch(link.value);
  expect(playlist.headers.get('access-control-allow-origin')).toBe('*');
  expect(await playlist.text()).toMatch(/^#EXTM3U/);
});

test('tokens outlive a launch in a private file, without the secret', async () => {
  await search();
  handle = createSoundCloudRoutes(service.env);
  expect((await search()).ok).toBe(true);
  expect(service.counts.grants).toBe(1);
  const folder = join(service.env.XDG_STATE_HOME, 'group-music');
  const file = join(folder, 'soundcloud-test.json');
  expect((await stat(file)).mode & 0o777).toBe(0o600);
  expect(await readFile(file, 'utf8')).not.toContain(TEST_KEY.clientSecret);
});

test('half a key is no key', async () => {
  const env = { ...service.env, SOUNDCLOUD_CLIENT_SECRET: '' };
  handle = createSoundCloudRoutes(env);
  expect(await soundCloud.hasKey()).toBe(false);
  expect(await search()).toEqual(fail('noKey'));
});

test('a page that may not borrow has no key', async () => {
  handle = (_, response) => htmlError(403)(response);
  expect(await soundCloud.hasKey()).toBe(false);
  expect(await search()).toEqual(fail('noKey'));
});

test.each([
  ['the browser', () => vi.stubGlobal('navigator', { onLine: false })],
  ['the desktop', () => desktop.close().closeAllConnections()],
  ['SoundCloud', () => service.setOffline(true)],
])('with %s offline the answer is offline, not no key', async (_, cut) => {
  await soundCloud.hasKey();
  cut();
  expect(await search()).toEqual(fail('offline'));
  expect(await soundCloud.hasKey()).toBe(true);
});

test.each([
  htmlError(200),
  json(200, { ok: true, value: [{ urn: 1 }] }),
  json(200, { ok: false, error: 'unheard of' }),
])('an answer that makes no sense is a service error (%#)', async (reply) => {
  handle = (_, response) => reply(response);
  expect(await search()).toEqual(fail('serviceError'));
});

test('the longest query fits', async () => {
  expect((await soundCloud.client.search('音'.repeat(5000))).ok).toBe(true);
});

test.each([
  ['/soundcloud/search', { method: 'GET' }, 405],
  ['/soundcloud/constructor', { method: 'POST' }, 404],
  ['/soundcloud/search', { method: 'POST', body: 'a'.repeat(1025) }, 413],
])('the desktop refuses a bad request to %s (%#)', async (path, init, code) => {
  expect((await fetch(path, init)).status).toBe(code);
  expect(service.requests).toEqual([]);
});

test('a test origin off loopback stops the launch', () => {
  const env = { ...service.env, SOUNDCLOUD_TEST_ORIGIN: 'http://a.invalid:1' };
  expect(() => createSoundCloudRoutes(env)).toThrow('http://127.0.0.1:PORT');
});
