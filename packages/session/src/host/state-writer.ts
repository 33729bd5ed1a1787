import {
  type ItemRow,
  itemsTable,
  type Payload,
  type PersonRow,
  peopleTable,
  STATE_MARKS,
  splitTrackId,
  VOTE_MARKS,
} from '@group-music/protocol';
import type { Entry, Item, Queue } from './queue.ts';

type QueueState = Pick<
  Payload<'state'>,
  'startedAt' | 'people' | 'items' | 'marks'
>;

const VOTE_MARK = new Map([
  [1, VOTE_MARKS.up],
  [-1, VOTE_MARKS.down],
]);

/** Writes the queue for `state`, keeping the text of whatever a change did not touch. */
export function createStateWriter(
  queue: Queue,
  isPreparing: (item: Item) => boolean,
) {
  const { startedAt } = queue;
  let personIds: string[] = [];
  let items: Item[] = [];
  let itemsText = itemsTable.write([]);
  let voteMarks = new WeakMap<Entry, string>();

  function rowOf({ id, track, addedBy, addedAt }: Item): ItemRow {
    return {
      id,
      owner:
        track.ownerDeviceId === null
          ? undefined
          : personIds.indexOf(track.ownerDeviceId),
      key: splitTrackId(track.id).key,
      title: track.title,
      artist: track.artist,
      album: track.album,
      durationMs: track.durationMs,
      addedBy: personIds.indexOf(addedBy),
      addedAfterMs: addedAt - startedAt,
      artworkUri: track.artworkUri ?? undefined,
      permalinkUrl: track.permalinkUrl,
    };
  }

  function marksOf(entry: Entry): string {
    let votes = voteMarks.get(entry);
    if (votes === undefined) {
      votes = personIds
        .map((id) => VOTE_MARK.get(entry.votes.get(id) ?? 0) ?? VOTE_MARKS.none)
        .join('');
      voteMarks.set(entry, votes);
    }
    if (entry.item === queue.playing()) return STATE_MARKS.playing + votes;
    return (
      (isPreparing(entry.item) ? STATE_MARKS.preparing : STATE_MARKS.queued) +
      votes
    );
  }

  return function writeQueue(people: readonly PersonRow[]): QueueState {
    const entries = queue.entries();
    const isSamePeople =
      people.length === personIds.length &&
      people.every(({ deviceId }, index) => deviceId === personIds[index]);
    const isSameItems =
      entries.length === items.length &&
      entries.every(({ item }, index) => item === items[index]);

    if (!isSamePeople) {
      personIds = people.map(({ deviceId }) => deviceId);
      voteMarks = new WeakMap();
    }
    if (!isSamePeople || !isSameItems) {
      items = entries.map(({ item }) => item);
      itemsText = itemsTable.write(items.map(rowOf));
    }
    return {
      startedAt,
      people: peopleTable.write(people),
      items: itemsText,
      marks: entries.map(marksOf).join(''),
    };
  };
}
