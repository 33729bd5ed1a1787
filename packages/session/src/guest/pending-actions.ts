import {
  type Body,
  LIMITS,
  type QueueItem,
  type Vote,
} from '@group-music/protocol';
import { inPlayingOrder, withVote } from '../shared/queue-rules.ts';
import type { Room } from '../shared/state-reader.ts';

/** No item id from the host holds a colon. */
const PENDING_PREFIX = 'pending:';

/** A row that the host has not confirmed yet. It cannot be voted on. */
export function isPending(item: QueueItem): boolean {
  return item.id.startsWith(PENDING_PREFIX);
}

/**
 * What an action should do to the queue. Applying it to a state that already holds it changes
 * nothing, so a row never flickers while its acknowledgement is on the way.
 */
export type Guess =
  | { readonly kind: 'row'; readonly row: Omit<QueueItem, 'id'> }
  | { readonly kind: 'vote'; readonly trackId: string; readonly vote: Vote };

interface Pending {
  readonly seq: number;
  readonly body: Body<'queueAdd' | 'vote'>;
  readonly guess: Guess;
}

/** This guest's actions from the moment that they are made until the host settles them. */
export function createPendingActions(
  selfId: string,
  send: (body: Body, seq: number) => void,
) {
  let pending: Pending[] = [];
  let lastSeq = 0;

  function apply(
    items: QueueItem[],
    { seq, guess }: Pending,
    playing: QueueItem | null,
  ): void {
    const trackId = guess.kind === 'row' ? guess.row.track.id : guess.trackId;
    const index = items.findIndex(({ track }) => track.id === trackId);
    const item = items[index];
    if (guess.kind === 'vote') {
      if (item) items[index] = withVote(item, selfId, guess.vote);
    } else if (!item && playing?.track.id !== trackId) {
      items.push({ ...guess.row, id: `${PENDING_PREFIX}${seq}` });
    }
  }

  return {
    /** The host would refuse more than one burst of resent actions. */
    isFull: () => pending.length >= LIMITS.actionBurst,

    push(body: Pending['body'], guess: Guess): void {
      pending.push({ seq: ++lastSeq, body, guess });
      send(body, lastSeq);
    },

    resend(): void {
      for (const { body, seq } of pending) send(body, seq);
    },

    confirmUpTo(ackedSeq: number): void {
      pending = pending.filter(({ seq }) => seq > ackedSeq);
    },

    /** False for a refusal heard before: the host repeats them on each new connection. */
    undo(refusedSeq: number): boolean {
      const before = pending;
      pending = pending.filter(({ seq }) => seq !== refusedSeq);
      return pending.length < before.length;
    },

    /** The host's queue as it will be if it accepts everything. */
    predict({ queued, queue, nowPlaying }: Room): readonly QueueItem[] {
      if (pending.length === 0) return queue;
      const items = [...queued];
      for (const action of pending) apply(items, action, nowPlaying);
      return inPlayingOrder(items);
    },
  };
}
