import {
  fail,
  itemsTable,
  ok,
  type Payload,
  type PersonRow,
  type QueueItem,
  type Result,
  STATE_MARKS,
} from '@group-music/protocol';
import { inPlayingOrder, withItemMoved } from './queue-rules.ts';
import {
  type ItemFacts,
  type People,
  readFacts,
  readMarks,
  readPeople,
} from './state-rows.ts';

/** A `state` message as objects. */
export interface Room extends People {
  readonly nowPlaying: QueueItem | null;
  /** In the order that they were added. */
  readonly queued: readonly QueueItem[];
  /** The same items, in playing order. */
  readonly queue: readonly QueueItem[];
}

function isWaiting(item: QueueItem | undefined): item is QueueItem {
  return item !== undefined && item.state !== 'playing';
}

/** All else about an item is fixed when it is added. */
function looksTheSame(a: QueueItem, b: QueueItem): boolean {
  return (
    a.track.id === b.track.id &&
    a.state === b.state &&
    a.ownerName === b.ownerName &&
    a.addedByName === b.addedByName &&
    a.votes.size === b.votes.size &&
    [...a.votes].every(([voter, vote]) => b.votes.get(voter) === vote)
  );
}

/** Items depend on who is in each row, and not on their presence or libraries. */
function isSameCast(a: readonly PersonRow[], b: readonly PersonRow[]): boolean {
  return (
    a.length === b.length &&
    a.every(
      ({ deviceId, name }, row) =>
        deviceId === b[row]?.deviceId && name === b[row].name,
    )
  );
}

/** The rows, each `width` long, in which two texts of one length differ. Halving leaves the work to native comparisons. */
function changedRows(
  a: string,
  b: string,
  width: number,
  firstRow = 0,
): number[] {
  if (a === b) return [];
  const half = Math.floor(a.length / width / 2);
  if (half === 0) return [firstRow];
  const cut = half * width;
  return [
    ...changedRows(a.slice(0, cut), b.slice(0, cut), width, firstRow),
    ...changedRows(a.slice(cut), b.slice(cut), width, firstRow + half),
  ];
}

/**
 * Reads each `state` against the one before. A vote changes one item's marks, so only that item
 * is read again, and every other row stays the same object. After a failure, read no more.
 */
export function createStateReader() {
  let last: Payload<'state'> | null = null;
  let roster: People = {
    people: [],
    participants: [],
  };
  let facts: (ItemFacts | undefined)[] = [];
  let items: QueueItem[] = [];
  let queue: readonly QueueItem[] = [];

  /** Succeeds with whether the items had to be read again. */
  function readTables(state: Payload<'state'>): Result<boolean, string> {
    const before = roster.people;
    const people =
      state.people === last?.people ? ok(roster) : readPeople(state.people);
    if (!people.ok) return people;
    roster = people.value;
    if (state.items === last?.items && isSameCast(before, roster.people))
      return ok(false);

    const rows = itemsTable.read(state.items);
    if (!rows.ok) return rows;
    facts = rows.value.map((row) =>
      readFacts(row, roster.people, state.startedAt),
    );
    // Screens key their rows by these.
    const ids = new Set(
      facts.flatMap((each) => (each ? [each.id, each.track.id] : [])),
    );
    return ids.size === 2 * facts.length ? ok(true) : fail('items');
  }

  return function readState(state: Payload<'state'>): Result<Room, string> {
    const { marks } = state;
    const reread = readTables(state);
    if (!reread.ok) return reread;
    const lastMarks = last && !reread.value ? last.marks : null;
    const width = 1 + roster.people.length;
    if (marks.length !== facts.length * width) return fail('marks');
    last = state;

    const earlier = new Map<string, QueueItem>();
    if (lastMarks === null) {
      for (const item of items) earlier.set(item.id, item);
      items = [];
    }
    const rows =
      lastMarks === null
        ? [...facts.keys()]
        : changedRows(lastMarks, marks, width);
    const [onlyRow = -1] = rows.length === 1 ? rows : [];
    const replaced = items[onlyRow];
    for (const row of rows) {
      const known = facts[row];
      const item =
        known &&
        readMarks(
          known,
          marks.slice(row * width, (row + 1) * width),
          roster.people,
        );
      if (!item) return fail('items');
      const before = earlier.get(item.id);
      items[row] = before && looksTheSame(before, item) ? before : item;
    }

    const queued = [...items];
    const playingAt = marks.indexOf(STATE_MARKS.playing);
    if (playingAt !== marks.lastIndexOf(STATE_MARKS.playing))
      return fail('marks');
    const [nowPlaying = null] =
      playingAt < 0 ? [] : queued.splice(playingAt / width, 1);
    const voted = items[onlyRow];
    queue =
      isWaiting(replaced) && isWaiting(voted)
        ? withItemMoved(queue, replaced, voted, queued)
        : inPlayingOrder(queued);
    return ok({ ...roster, nowPlaying, queued, queue });
  };
}
