import { compareText } from '../collections.ts';
import { type Member, type Place, trackAt } from './member.ts';

/** Two seconds, and the half that encoders and rounding add. */
export const SAME_LENGTH_MS = 2500;

function byLength(a: Place, b: Place): number {
  const first = trackAt(a);
  const second = trackAt(b);
  return (
    first.durationMs - second.durationMs ||
    compareText(first.album, second.album) ||
    compareText(first.id, second.id)
  );
}

/**
 * Parts tracks of one title and artist into recordings, shortest first: copies of about one
 * length, at most one from each owner. A track of unknown length is taken for a copy.
 */
export function toRecordings(namesakes: readonly Place[]): Place[][] {
  if (namesakes.length === 1) return [[...namesakes]];
  const sorted = [...namesakes].sort(byLength);
  const recordings: Place[][] = [];
  const lengths: number[] = [];
  const nextFree = new Map<Member, number>();
  function add(place: Place, index: number): void {
    recordings[index] ??= [];
    recordings[index].push(place);
    nextFree.set(place.member, index + 1);
  }

  let oldest = 0;
  for (const place of sorted) {
    const length = trackAt(place).durationMs;
    if (length === 0) continue;
    while (length - (lengths[oldest] ?? length) > SAME_LENGTH_MS) oldest++;
    const index = Math.max(oldest, nextFree.get(place.member) ?? 0);
    lengths[index] ??= length;
    add(place, index);
  }

  nextFree.clear();
  for (const place of sorted) {
    if (trackAt(place).durationMs !== 0) break;
    let index = nextFree.get(place.member) ?? 0;
    while (recordings[index]?.some(({ member }) => member === place.member)) {
      index++;
    }
    add(place, index);
  }
  return recordings;
}
