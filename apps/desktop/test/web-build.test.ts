import {
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  utimesSync,
  writeFileSync,
} from 'node:fs';
import { basename, join } from 'node:path';
import { expect, test, vi } from 'vitest';
import { buildWhenStale } from '../src/build/web-build.ts';
import { folderWith } from './support.ts';

const SOURCES = [
  'pnpm-lock.yaml',
  'apps/mobile/app.json',
  'apps/mobile/src/app/(tabs)/[id].tsx',
  'apps/mobile/assets/icon.png',
  'packages/session/src/ports/player.ts',
];

function setUp() {
  const checkout = folderWith(
    Object.fromEntries([...SOURCES, 'README.md'].map((path) => [path, 'one'])),
  );
  const exportTo = vi.fn(async (folder) =>
    writeFileSync(join(folder, 'index.html'), 'the app'),
  );
  return { checkout, buildsFolder: join(checkout, 'dist'), exportTo };
}

test.each(SOURCES)('builds again only once %s has changed', async (path) => {
  const options = setUp();
  const first = await buildWhenStale(options);
  writeFileSync(join(options.checkout, 'README.md'), 'two');
  expect(await buildWhenStale(options)).toBe(first);
  expect(options.exportTo).toHaveBeenCalledOnce();
  writeFileSync(join(options.checkout, path), 'two');
  expect(await buildWhenStale(options)).not.toBe(first);
});

test('a build that has lost its page is made again', async () => {
  const options = setUp();
  const build = await buildWhenStale(options);
  renameSync(join(build, 'index.html'), join(build, 'stray'));
  expect(readdirSync(await buildWhenStale(options))).toEqual(['index.html']);
});

test('builds that run at once end with one whole build', {
  repeats: 50,
}, async () => {
  const options = setUp();
  const builds = await Promise.all(
    [1, 2, 3, 4].map(() => buildWhenStale(options)),
  );
  expect(new Set(builds).size).toBe(1);
  expect(readdirSync(options.buildsFolder)).toEqual([basename(builds[0])]);
  expect(readFileSync(join(builds[0], 'index.html'), 'utf8')).toBe('the app');
});

test('a failed build leaves nothing that could pass for a build', async () => {
  const options = setUp();
  const exportTo = async (folder) => {
    await options.exportTo(folder);
    throw new Error('Syntax error');
  };
  await expect(buildWhenStale({ ...options, exportTo })).rejects.toThrow(
    'Syntax error',
  );
  expect(readdirSync(options.buildsFolder)).toEqual([]);
});

test('old builds are deleted, and nothing else in the folder', async () => {
  const options = setUp();
  for (const name of ['web-0123456789abcdef', 'web-notes']) {
    mkdirSync(join(options.buildsFolder, name), { recursive: true });
    utimesSync(join(options.buildsFolder, name), 0, 0);
  }
  const build = await buildWhenStale(options);
  expect(readdirSync(options.buildsFolder).sort()).toEqual([
    basename(build),
    'web-notes',
  ]);
});
