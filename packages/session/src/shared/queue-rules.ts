import {
  LIMITS,
  type QueueItem,
  type Track,
  type Vote,
} from '@group-music/protocol';
import { SAY } from './words.ts';

interface Voted {
  readonly votes: ReadonlyMap<string, 1 | -1>;
  readonly score: number;
}

/** Tapping the arrow that is already chosen clears the vote. */
export function voteAfterTap(current: Vote, arrow: 1 | -1): Vote {
  return current === arrow ? 0 : arrow;
}

/** The item itself when the vote changes nothing, so that its row stays the same object. */
export function withVote<Item extends Voted>(
  item: Item,
  voterId: string,
  vote: Vote,
): Item {
  const before = item.votes.get(voterId) ?? 0;
  if (before === vote) return item;
  const votes = new Map(item.votes);
  if (vote === 0) votes.delete(voterId);
  else votes.set(voterId, vote);
  return { ...item, votes, score: item.score - before + vote };
}

/** Takes items in the order that they were added: a stable sort keeps that order within a score. */
export function inPlayingOrder<Item extends Voted>(
  items: readonly Item[],
): Item[] {
  return [...items].sort((a, b) => b.score - a.score);
}

/**
 * What `inPlayingOrder(items)` gives, when `item` is all that has changed since `ordered` was made.
 * Every device does this at every vote, so it looks at a handful of items and not at all of them.
 */
export function withItemMoved<Item extends Voted>(
  ordered: readonly Item[],
  replaced: Item,
  item: Item,
  items: readonly Item[],
): Item[] {
  const moved = [...ordered];
  moved.splice(moved.indexOf(replaced), 1);
  const addedAt = items.indexOf(item);
  const playsFirst = (other = item) =>
    other.score === item.score
      ? items.indexOf(other) < addedAt
      : other.score > item.score;
  let [low, high] = [0, moved.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (playsFirst(moved[middle])) low = middle + 1;
    else high = middle;
  }
  moved.splice(low, 0, item);
  return moved;
}

export function isVotedOff(score: number, connectedCount: number): boolean {
  return score <= -Math.max(3, Math.ceil(connectedCount / 2));
}

type Holder = Pick<QueueItem, 'track'>;

export type AddOutcome<Item> =
  | { readonly kind: 'new' }
  | { readonly kind: 'upVote'; readonly item: Item }
  | { readonly kind: 'refused'; readonly text: string };

/** What adding a track does. The host decides by it, and a guest predicts by it. */
export function outcomeOfAdd<Item extends Holder>(
  trackId: Track['id'],
  playing: Holder | null,
  queued: readonly Item[],
): AddOutcome<Item> {
  if (playing?.track.id === trackId) {
    return { kind: 'refused', text: SAY.alreadyPlaying(playing.track) };
  }
  const item = queued.find(({ track }) => track.id === trackId);
  if (item) return { kind: 'upVote', item };
  if (queued.length >= LIMITS.queueItems)
    return { kind: 'refused', text: SAY.queueFull };
  return { kind: 'new' };
}
