// The rows of a `state`, one at a time, as the objects that screens use.
import {
  fail,
  type ItemRow,
  LIMITS,
  ok,
  type Participant,
  type PersonRow,
  peopleTable,
  type QueueItem,
  type Result,
  SOUNDCLOUD_OWNER,
  STATE_MARKS,
  VOTE_MARKS,
} from '@group-music/protocol';

export interface People {
  readonly people: readonly PersonRow[];
  readonly participants: readonly Participant[];
}

export type ItemFacts = Omit<QueueItem, 'votes' | 'score' | 'state'>;

const STATES = new Map<string | undefined, QueueItem['state']>([
  [STATE_MARKS.queued, 'queued'],
  [STATE_MARKS.preparing, 'preparing'],
  [STATE_MARKS.playing, 'playing'],
]);

export function readFacts(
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

export function readMarks(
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

export function readPeople(text: string): Result<People, string> {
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
