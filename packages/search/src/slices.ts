import type { Clock } from '@group-music/protocol';

/** A long job that yields wherever it may be paused. */
export type Work<T = void> = Generator<void, T, void>;

/** A slice ends at the first pause after this, which keeps it to about 8 ms. */
const SLICE_MS = 7;

/** True at every 64th step of a loop: pausing at each one would cost more than the steps. */
export function isPause(step: number): boolean {
  return (step & 63) === 63;
}

/** Runs a job between turns of the event loop, and drops it once it is no longer wanted. */
export async function runInSlices(
  work: Work,
  clock: Clock,
  isWanted: () => boolean,
): Promise<void> {
  while (isWanted()) {
    const start = clock.now();
    // The distance, because a phone's clock can be set back.
    while (Math.abs(clock.now() - start) < SLICE_MS) {
      if (work.next().done) return;
    }
    await new Promise<void>((resolve) => clock.after(0, resolve));
  }
}

export function runAtOnce<T>(work: Work<T>): T {
  let step = work.next();
  while (!step.done) step = work.next();
  return step.value;
}
