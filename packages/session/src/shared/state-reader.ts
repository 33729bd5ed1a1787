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

/** An item with the text that it was read from. */
interface ReadItem {
  readonly item: QueueItem;
  readonly marks: string;
}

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
  const isWithinLimits =
    participants.length <= LIMITS.participants &&
    participants.every(({ trackCount }) => trackCount <= LIMITS.libraryTracks);
  return isWithinLimits
    ? ok({ people: people.value, participants })
    : fail('people');
}

/**
 * Reads each `state` against the one before. A vote changes one item's marks, so only that item
 * is read again, and every other row stays the same object.
 */
export function createStateReader() {
  let last = { people: '', items: '' };
  let roster: Pick<Room, 'people' | 'participants'> = {
    people: [],
    participants: [],
  };
  let facts: ItemFacts[] = [];
  let read: ReadItem[] = [];

  function readTables(state: Payload<'state'>): Result<void, string> {
    const people =
      state.people === last.people ? ok(roster) : readPeople(state.people);
    if (!people.ok) return people;
    const rows = itemsTable.read(state.items);
    if (!rows.ok) return rows;
    roster = people.value;
    facts = rows.value.flatMap(
      (row) => readFacts(row, roster.people, state.startedAt) ?? [],
    );
    if (facts.length !== rows.value.length) return fail('an item’s people');
    last = state;
    return ok(undefined);
  }

  return function readState(state: Payload<'state'>): Result<Room, string> {
    const tablesChanged =
      state.people !== last.people || state.items !== last.items;
    const tables = tablesChanged ? readTables(state) : ok(undefined);
    if (!tables.ok) return tables;

    const width = 1 + roster.people.length;
    if (state.marks.length !== facts.length * width) return fail('marks');
    const earlier = tablesChanged
      ? new Map(read.map(({ item }) => [item.id, item]))
      : null;
    if (tablesChanged) read = [];

    let nowPlaying: QueueItem | null = null;
    const queued: QueueItem[] = [];
    for (let index = 0; index < facts.length; index++) {
      let known = read[index];
      if (!known || !state.marks.startsWith(known.marks, index * width)) {
        const marks = state.marks.slice(index * width, (index + 1) * width);
        const itemFacts = facts[index];
        const item = itemFacts && readMarks(itemFacts, marks, roster.people);
        if (!item) return fail('marks');
        const before = earlier?.get(item.id);
        known = {
          item: before && looksTheSame(before, item) ? before : item,
          marks,
        };
        read[index] = known;
      }
      if (known.item.state === 'playing') nowPlaying = known.item;
      else queued.push(known.item);
    }
    return ok({ ...roster, nowPlaying, queued });
  };
}
