import type { Clock } from '@group-music/protocol';

/** How long a song that should be playing may stand still. */
const PATIENCE_MS = { file: 6_000, stream: 30_000 };

/** Notices a song that stops moving, which is the only sign of failure that iOS gives. */
export function createStallWatch(clock: Clock, uri: string) {
  const patienceMs = /^https?:/.test(uri)
    ? PATIENCE_MS.stream
    : PATIENCE_MS.file;
  let still: { positionMs: number; since: number } | null = null;

  return {
    hasStalled(positionMs: number): boolean {
      const now = clock.now();
      if (still?.positionMs !== positionMs || now < still.since) {
        still = { positionMs, since: now };
      }
      return now - still.since >= patienceMs;
    },
    /** Time spent paused is not a stall. */
    reset() {
      still = null;
    },
  };
}
