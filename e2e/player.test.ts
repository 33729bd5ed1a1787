import { once } from 'node:events';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { build } from 'esbuild';
import { chromium } from 'playwright-core';
import {
  afterAll,
  beforeAll,
  expect,
  inject,
  onTestFinished,
  test,
} from 'vitest';
import {
  itemFor,
  playerContract,
} from '../apps/mobile/test/contracts/player.ts';
import { newPhone } from './support/harness.ts';

/** Expo's compiled declarations import types as if they were values, which only Metro forgives. */
const withoutDeclarations = {
  name: 'without-declarations',
  setup: ({ onLoad }) =>
    onLoad({ filter: /ts-declarations/ }, () => ({ contents: '' })),
};

const server = createServer();
afterAll(() => void server.close());

beforeAll(async () => {
  const { outputFiles } = await build({
    entryPoints: [join(import.meta.dirname, 'support/player-page.ts')],
    bundle: true,
    plugins: [withoutDeclarations],
    write: false,
    absWorkingDir: join(import.meta.dirname, '../apps/mobile'),
    alias: { 'react-native': 'react-native-web' },
    resolveExtensions: ['.web.ts', '.web.js', '.ts', '.tsx', '.js'],
    define: { __DEV__: 'false', global: 'globalThis' },
    banner: { js: 'globalThis.process = { env: { EXPO_OS: "web" } };' },
  });
  server.on('request', ({ url }, response) => {
    response.setHeader(
      'Content-Type',
      url === '/' ? 'text/html' : 'text/javascript',
    );
    response.end(
      url === '/' ? '<script src="/page.js"></script>' : outputFiles[0].text,
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
});

const pageUrl = () => `http://127.0.0.1:${server.address().port}/`;

async function createRig() {
  const page = await newPhone();
  await page.clock.install();
  await page.goto(pageUrl());
  const inPage =
    (name) =>
    (...args) =>
      page.evaluate(
        ([method, values]) => window.rig[method](...values),
        [name, args],
      );
  const passedOn = [
    'call',
    'events',
    'sounding',
    'positionMs',
    'finishSong',
    'press',
    'lockScreen',
  ];
  return {
    ...Object.fromEntries(passedOn.map((name) => [name, inPage(name)])),
    song: async (id) => itemFor(id, await inPage('silence')(120)),
    brokenSong: async (id) => itemFor(id, await inPage('blob')('not a song')),
    cover: () => inPage('blob')('a cover'),
    playOn() {},
    waitOut: (ms) => page.clock.fastForward(ms),
  };
}

playerContract({ test, expect }, createRig);

test('asks the browser which formats it plays', async () => {
  const { call } = await createRig();
  expect([
    await call('supports', 'mp3'),
    await call('supports', 'aiff'),
  ]).toEqual([true, false]);
});

test('a refused autoplay shows as a pause, and a press then plays', async () => {
  const args = [
    '--disable-background-networking',
    '--autoplay-policy=document-user-activation-required',
  ];
  const browser = await chromium.launch({
    executablePath: inject('browserPath'),
    args,
  });
  onTestFinished(() => browser.close());
  const page = await browser.newPage();
  // The page starts the song by itself, because `evaluate` counts as a press.
  await page.addInitScript(
    (item) => {
      window.onload = () => {
        window.rig.call('subscribe', (event) =>
          console.log(JSON.stringify(event)),
        );
        window.rig.call('start', { ...item, uri: window.rig.silence(120) }, 0);
      };
    },
    itemFor('a', ''),
  );
  const logged = [];
  page.on('console', (message) => logged.push(message.text()));
  await page.goto(pageUrl());
  await expect
    .poll(() => logged.at(-1))
    .toContain('"positionMs":0,"isPaused":true');

  await page.evaluate(() => window.rig.call('resume'));
  await expect
    .poll(() => logged.at(-1))
    .toMatch(/"positionMs":[1-9]\d*,"isPaused":false/);
});
