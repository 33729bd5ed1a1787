import { sessionCache } from '@/platform/session-cache';
import { sessionCacheContract } from '../contracts/session-cache';
import { disk } from '../doubles/expo-file-system';

sessionCacheContract(
  { test, expect },
  sessionCache,
  (uri) => disk.get(uri) ?? null,
);

test('keeps the extension, which iOS needs, and leaves no file open', async () => {
  const [finished, dropped] = [
    sessionCache.create('1.m4a'),
    sessionCache.create('2.mp3'),
  ];
  expect(disk.list()).toEqual([]);
  for (const file of [finished, dropped]) await file.append(Uint8Array.of(1));
  await dropped.remove();
  expect(disk.list()).toEqual([await finished.finish()]);
  expect(disk.list()[0]).toMatch(/\.m4a$/);
  expect(disk.openHandles).toBe(0);
});

test('sweeps what a crash left, and nothing else', async () => {
  disk.put('file:///app/cache/session/old.mp3', [1]);
  disk.put('file:///app/cache/other.jpg', [1]);
  await sessionCache.clear();
  expect(disk.list()).toEqual(['file:///app/cache/other.jpg']);
});

test('a full disk rejects the chunk', async () => {
  disk.freeBytes = 1;
  expect(sessionCache.freeBytes()).toBe(1);
  await expect(
    sessionCache.create('1.mp3').append(Uint8Array.of(1, 2)),
  ).rejects.toThrow('No space');
});
