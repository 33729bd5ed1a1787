import type { Clock, Track, Vote } from '@group-music/protocol';
import { inPlayingOrder, isVotedOff, withVote } from '../shared/queue-rules.ts';
import { SAY } from '../shared/words.ts';

/** What never changes about an item. The same object for as long as the item lasts. */
export interface Item {
  readonly id: string;
  readonly track: Track;
  readonly addedBy: string;
  readonly addedAt: number;
}

export interface Entry {
  readonly item: Item;
  readonly votes: ReadonlyMap<string, 1 | -1>;
  readonly score: number;
}

export interface QueueOptions {
  readonly clock: Clock;
  connectedCount(): number;
  announce(text: string): void;
  onChange(): void;
}

export type Queue = ReturnType<typeof createQueue>;

/** The one true queue. It knows the voting rules, and nothing of files or players. */
export function createQueue({
  clock,
  connectedCount,
  announce,
  onChange,
}: QueueOptions) {
  const startedAt = clock.now();
  /** The playing item too. A Map keeps the order in which they were added. */
  const entries = new Map<string, Entry>();
  let playing: Item | null = null;
  let upcoming: readonly Item[] | null = null;
  let lastNumber = 0;
  let lastAddedAt = startedAt;

  function changed(): void {
    upcoming = null;
    onChange();
  }

  const waiting = () =>
    [...entries.values()].filter(({ item }) => item !== playing);

  /** False when the item is playing or gone. */
  function remove(itemId: string): boolean {
    const wasQueued = itemId !== playing?.id && entries.delete(itemId);
    if (wasQueued) changed();
    return wasQueued;
  }

  /** False when the item is playing or gone. */
  function vote(itemId: string, voterId: string, value: Vote): boolean {
    const before = entries.get(itemId);
    if (!before || before.item === playing) return false;
    const after = withVote(before, voterId, value);
    entries.set(itemId, after);
    // The bar moves as phones sleep, so only a fall may cross it: an up-vote never removes a song.
    if (
      after.score < before.score &&
      isVotedOff(after.score, connectedCount())
    ) {
      entries.delete(itemId);
      announce(SAY.votedOff(after.item.track));
    }
    if (after !== before) changed();
    return true;
  }

  return {
    startedAt,
    vote,
    remove,
    playing: () => playing,
    entries: () => [...entries.values()],

    /** In playing order. */
    upcoming(): readonly Item[] {
      upcoming ??= inPlayingOrder(waiting()).map(({ item }) => item);
      return upcoming;
    },

    append(track: Track, addedBy: string): void {
      // A clock that was set back must not put a later song ahead.
      lastAddedAt = Math.max(lastAddedAt, clock.now());
      const item = {
        id: (++lastNumber).toString(36),
        track,
        addedBy,
        addedAt: lastAddedAt,
      };
      entries.set(item.id, { item, votes: new Map(), score: 0 });
      changed();
    },

    /** Ends the playing item, and puts `item` in its place. */
    play(item: Item | null): void {
      if (playing) entries.delete(playing.id);
      playing = item;
      changed();
    },

    removeSongsOf(ownerId: string): void {
      for (const { item } of waiting()) {
        if (item.track.ownerDeviceId === ownerId) remove(item.id);
      }
    },

    withdrawVotesOf(voterId: string): void {
      for (const { item } of waiting()) vote(item.id, voterId, 0);
    },

    /** Everyone whose name or vote some item carries. */
    namedPeople(): Set<string | null> {
      return new Set(
        [...entries.values()].flatMap(({ item, votes }) => [
          item.addedBy,
          item.track.ownerDeviceId,
          ...votes.keys(),
        ]),
      );
    },
  };
}
