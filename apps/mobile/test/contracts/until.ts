import { setImmediate, setTimeout } from 'node:timers/promises';

/** Tries are counted, not timed, so that a slow machine only takes longer. */
const TRIES = 3_000;

/** Repeats `check` until it stops throwing. Uses Node's timers, which go on when the app's are stopped. */
export async function until(check) {
  for (let tries = 1; ; tries += 1) {
    try {
      return await check();
    } catch (error) {
      if (tries === TRIES) throw error;
      await setTimeout(5);
    }
  }
}

/** Lets the doubles deliver everything that they have queued. */
export async function settle() {
  for (let turn = 0; turn < 10; turn += 1) await setImmediate();
}
