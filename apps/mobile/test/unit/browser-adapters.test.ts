import { resolveObjectURL } from 'node:buffer';
import { createMemoryDirectory } from '@group-music/session';
import { describe, expect, test, vi } from 'vitest';
import { keepAlive } from '@/platform/keep-alive.web';
import { sessionCache } from '@/platform/session-cache.web';
import { directoryContract } from '../contracts/directory';
import { sessionCacheContract } from '../contracts/session-cache';

describe("a browser's session cache", () => {
  sessionCacheContract(
    { test, expect },
    sessionCache,
    (uri) => resolveObjectURL(uri)?.bytes() ?? null,
  );

  test('gives each file its media type', async () => {
    const uri = await sessionCache.create('1.m4a').finish();
    expect(resolveObjectURL(uri).type).toBe('audio/mp4');
  });
});

describe('the in-memory directory', () => {
  directoryContract({ test, expect }, () => {
    const host = createMemoryDirectory();
    return { host, guest: host.neighbour() };
  });
});

test('a tab wakes its session when it is shown or comes online, until cancelled', () => {
  vi.stubGlobal('document', new EventTarget());
  vi.stubGlobal('window', new EventTarget());
  const wake = vi.fn();
  function happen() {
    for (const hidden of [true, false]) {
      Object.assign(document, { hidden }).dispatchEvent(
        new Event('visibilitychange'),
      );
    }
    window.dispatchEvent(new Event('online'));
  }
  const cancel = keepAlive({ wake });
  happen();
  cancel();
  happen();
  expect(wake).toHaveBeenCalledTimes(2);
});
