import { cpSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { scanMusicFolder } from '../src/guest/music-folder.ts';

const fixtures = join(
  import.meta.dirname,
  '../../../packages/library/test/fixtures',
);
const song = join(
  fixtures,
  readdirSync(fixtures).find((name) => name.endsWith('.mp3')),
);

test('voice notes and recordings in a folder are named and not shared', async () => {
  const root = mkdtempSync(join(tmpdir(), 'group-music-test-'));
  onTestFinished(() => rmSync(root, { recursive: true }));
  for (const path of [
    'Album/song.mp3',
    'Recordings/Call/monday.mp3',
    'PTT-0001.mp3',
  ]) {
    cpSync(song, join(root, path));
  }
  const { library, unreadable } = await scanMusicFolder(root, () => {});
  expect(library.entries).toHaveLength(1);
  expect(unreadable.map(({ name }) => name)).toEqual([
    'PTT-0001.mp3',
    'monday.mp3',
  ]);
});
