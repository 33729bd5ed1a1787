import {
  fail,
  type ItemRow,
  itemsTable,
  LIMITS,
  ok,
  type Participant,
  type Payload,
  type PersonRow,
  peopleTable,
  type QueueItem,
  type Result,
  SOUNDCLOUD_OWNER,
  STATE_MARKS,
  VOTE_MARKS,
} from '@group-music/protocol';

/** A `state` message as objects. */
export interface Room {
  readonly people: readonly PersonRow[];
  readonly participants: readonly Participant[];
  readonly nowPlaying: QueueItem | null;
  /** In the order that they were added. */
  readonly queued: readonly QueueItem[];
}

type ItemFacts = Omit<QueueItem, 'votes' | 'score' | 'state'>;

const STATES = new Map<string | undefined, QueueItem['state']>([
  [STATE_MARKS.queued, 'queued'],
  [STATE_MARKS.preparing, 'preparing'],
  [STATE_MARKS.playing, 'playing'],
]);

function readFacts(
  row: ItemRow,
  people: readonly PersonRow[],
  startedAt: number,
): ItemFacts | undefined {
  const adder = people[row.addedBy];
  const owner = row.owner === undefined ? null : people[row.owner];
  if (!adder || owner === undefined) return undefined;
  return {
    id: row.id,
    track: {
      id: `${owner?.deviceId ?? SOUNDCLOUD_OWNER}:${row.key}`,
      source: owner ? 'local' : 'soundcloud',
      ownerDeviceId: owner?.deviceId ?? null,
      title: row.title,
      artist: row.artist,
      album: row.album,
      durationMs: row.durationMs,
      artworkUri: row.artworkUri ?? null,
      streamable: true,
      permalinkUrl: row.permalinkUrl,
    },
    ownerName: owner?.name ?? null,
    addedBy: adder.deviceId,
    addedByName: adder.name,
    addedAt: startedAt + row.addedAfterMs,
  };
}

function readMarks(
  facts: ItemFacts,
  marks: string,
  people: readonly PersonRow[],
): QueueItem | undefined {
  const state = STATES.get(marks[0]);
  const votes = new Map<string, 1 | -1>();
  let score = 0;
  people.forEach(({ deviceId }, index) => {
    const mark = marks[index + 1];
    if (mark !== VOTE_MARKS.up && mark !== VOTE_MARKS.down) return;
    const vote = mark === VOTE_MARKS.up ? 1 : -1;
    votes.set(deviceId, vote);
    score += vote;
  });
  return state && { ...facts, votes, score, state };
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

function readPeople(
  text: string,
): Result<Pick<Room, 'people' | 'participants'>, string> {
  const people = peopleTable.read(text);
  if (!people.ok) return people;
  const participants = people.value
    .filter(({ presence }) => presence !== 'gone')
    .map(({ deviceId, name, presence, trackCount }) => ({
      deviceId,
      name,
      sharesLibrary: trackCount !== undefined,
      trackCount: trackCount ?? 0,
      connected: presence === 'connected',
    }));
  const isSound =
    new Set(people.value.map(({ deviceId }) => deviceId)).size ===
      people.value.length &&
    participants.length <= LIMITS.participants &&
    participants.every(({ trackCount }) => trackCount <= LIMITS.libraryTracks);
  return isSound ? ok({ people: people.value, participants }) : fail('people');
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
  let roster: Pick<Room, 'people' | 'participants'> = {
    people: [],
    participants: [],
  };
  let facts: (ItemFacts | undefined)[] = [];
  let items: QueueItem[] = [];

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
    for (const row of lastMarks === null
      ? facts.keys()
      : changedRows(lastMarks, marks, width)) {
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
    return ok({ ...roster, nowPlaying, queued });
  };
}
