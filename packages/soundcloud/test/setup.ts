import { afterEach, beforeEach, expect } from 'vitest';
import { createApiClient } from '../src/index.ts';
import { startSoundCloudServer, TEST_KEY } from './support/server.ts';

export const NIGHT_DRIVE = 'soundcloud:tracks:3000000001';
export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;

function manualClock() {
  let now = 1_800_000_000_000;
  const timers = new Set<{ at: number; task: () => void }>();
  return {
    now: () => now,
    after(ms, task) {
      const timer = { at: now + ms, task };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    advance(ms) {
      now += ms;
      for (const timer of timers) {
        if (timer.at <= now && timers.delete(timer)) timer.task();
      }
    },
  };
}

async function createWorld() {
  const server = await startSoundCloudServer();
  const clock = manualClock();
  const store = {
    text: null,
    read: async () => store.text,
    async write(text) {
      store.text = text;
    },
  };
  const launch = (options = {}) =>
    createApiClient({
      key: TEST_KEY,
      fetch: server.fetch,
      clock,
      store,
      ...options,
    });
  return { server, clock, store, launch, client: launch() };
}

/** Gives each test a fresh server and client, and checks that no credential strayed. */
export function useWorld() {
  const world = {} as Awaited<ReturnType<typeof createWorld>>;
  beforeEach(async () => {
    Object.assign(world, await createWorld());
  });
  afterEach(async () => {
    await world.server.close();
    expect(world.server.strays).toEqual([]);
    for (const { url, authorization } of world.server.requests) {
      if (!authorization) continue;
      expect(url.host).toBe(
        authorization.startsWith('Basic ')
          ? 'secure.soundcloud.com'
          : 'api.soundcloud.com',
      );
    }
  });
  return world;
}
