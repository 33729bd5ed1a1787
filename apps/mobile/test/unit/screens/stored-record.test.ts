import * as fc from 'fast-check';
import { beforeEach, expect, test, vi } from 'vitest';
import { array, number } from 'yup';
import { storedRecord } from '@/platform/stored-record';

const disk = vi.hoisted(() => ({
  items: new Map<string, string>(),
  failing: new Set<string>(),
  delay: (): Promise<unknown> => Promise.resolve(),
}));

vi.mock('@react-native-async-storage/async-storage', () => {
  const slowly =
    (name, task) =>
    async (...args) => {
      await disk.delay();
      if (disk.failing.has(name)) throw new Error('The disk refused.');
      return task(...args);
    };
  return {
    default: {
      getItem: slowly('get', (key) => disk.items.get(key) ?? null),
      setItem: slowly('set', (key, text) => disk.items.set(key, text)),
      removeItem: slowly('remove', (key) => disk.items.delete(key)),
    },
  };
});
vi.mock('react-native', () => ({
  AccessibilityInfo: { announceForAccessibility() {} },
}));
vi.mock('expo-crypto', () => ({
  getRandomBytes: (length) => crypto.getRandomValues(new Uint8Array(length)),
}));

beforeEach(() => {
  disk.items.clear();
  disk.failing.clear();
  disk.delay = () => Promise.resolve();
});

const numbers = () =>
  storedRecord({
    key: 'numbers',
    version: 2,
    schema: array(number().required()).required(),
    initial: [],
  });
const append = (value) => (list) => [...list, value];

test('a record starts as its initial value, and a change outlives it', async () => {
  expect(await numbers().read()).toEqual({ ok: true, value: [] });
  await numbers().update(append(7));
  expect(await numbers().read()).toEqual({ ok: true, value: [7] });
});

test('quick successive changes are all kept, in order, however the storage interleaves', () =>
  fc.assert(
    fc.asyncProperty(
      fc.scheduler(),
      fc.array(fc.nat(), { maxLength: 12 }),
      async (scheduler, values) => {
        disk.items.clear();
        disk.delay = () => scheduler.schedule(Promise.resolve());
        const record = numbers();
        for (const value of values) void record.update(append(value));
        const read = await scheduler.waitFor(record.read());
        expect(read).toEqual({ ok: true, value: values });
      },
    ),
    { seed: 1, numRuns: 40 },
  ));

test.for(['get', 'set'])(
  'a failed %s is reported, changes nothing and blocks nothing',
  async (call) => {
    const record = numbers();
    await record.update(append(1));
    disk.failing.add(call);
    expect((await record.update(append(2))).ok).toBe(false);
    disk.failing.clear();
    expect(await record.update(append(3))).toEqual({ ok: true, value: [1, 3] });
  },
);

test('a value that could not be read back is never written', async () => {
  expect((await numbers().update(append('seven'))).ok).toBe(false);
  expect(disk.items.size).toBe(0);
});

test.for([
  ['', /damaged/],
  ['null', /damaged/],
  ['[1]', /damaged/],
  ['{"version":2,"val', /damaged/],
  ['{"version":2}', /damaged/],
  ['{"version":2,"value":["1"]}', /damaged/],
  ['{"version":3,"value":[1]}', /newer/],
])('%j is neither taken for empty nor overwritten', async ([text, cause]) => {
  disk.items.set('numbers', text);
  const record = numbers();
  expect((await record.read()).error.message).toMatch(cause);
  expect((await record.update(append(1))).error.message).toMatch(cause);
  expect([...disk.items]).toEqual([['numbers', text]]);

  await record.setAside();
  expect(await record.update(append(1))).toEqual({ ok: true, value: [1] });
  expect([...disk.items.values()]).toContain(text);
});

test('nothing is set aside when it can be read, or when no copy can be made', async () => {
  const record = numbers();
  await record.update(append(1));
  await record.setAside();
  expect(await record.read()).toEqual({ ok: true, value: [1] });

  disk.items.set('numbers', 'junk');
  disk.failing.add('set');
  expect((await record.setAside()).ok).toBe(false);
  expect([...disk.items]).toEqual([['numbers', 'junk']]);
});

// Phones hold these samples. A release must go on reading every one.

test('a version 1 profile loads, and keeps its id through a new name', async () => {
  disk.items.set(
    'profile',
    '{"version":1,"value":{"deviceId":"k3Jd_9-aQ0zXw7Lp","displayName":"Ada"}}',
  );
  const { loadProfile, saveName, useProfile } = await import(
    '@/stores/profile'
  );
  await loadProfile();
  expect(useProfile.getState().profile.displayName).toBe('Ada');
  await saveName('Bo');
  expect(useProfile.getState().profile).toEqual({
    deviceId: 'k3Jd_9-aQ0zXw7Lp',
    displayName: 'Bo',
  });
});

test.for([
  ['{"version":1,"value":false}', false],
  ['{"version":1,"value":true}', true],
  ['damaged', false],
])('the share switch stored as %s is %s', async ([text, wantsToShare]) => {
  disk.items.set('sharing', text);
  const { readSharingChoice } = await import('@/stores/sharing-choice');
  expect(await readSharingChoice()).toBe(wantsToShare);
});

test('a version 1 secret is used again for its session, and for no other', async () => {
  disk.items.set(
    'session-secrets',
    '{"version":1,"value":[{"sessionId":"friday","secret":"Zq81mB_c4TtY-0ne"}]}',
  );
  const { secretFor } = await import('@/stores/session-secret');
  const other = await secretFor('saturday');
  expect(other).toMatch(/^[\w-]{16}$/);
  expect(await secretFor('friday')).toBe('Zq81mB_c4TtY-0ne');
  expect(await secretFor('saturday')).toBe(other);
  expect(other).not.toBe('Zq81mB_c4TtY-0ne');
});
