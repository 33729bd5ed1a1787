import { performance } from 'node:perf_hooks';
import { setImmediate, setTimeout } from 'node:timers/promises';

const GIVE_UP_MS = 30_000;

/** Repeats `check` until it stops throwing. Uses Node's timers, which go on when the app's are stopped. */
export async function until(check) {
  const began = performance.now();
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (performance.now() - began > GIVE_UP_MS) throw error;
      await setTimeout(5);
    }
  }
}

/** Lets the doubles deliver everything that they have queued. */
export async function settle() {
  for (let turn = 0; turn < 10; turn += 1) await setImmediate();
}
