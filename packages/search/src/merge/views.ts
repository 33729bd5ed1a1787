import { compareText } from '../collections.ts';
import { listAt, type RowLists } from '../library/row-lists.ts';
import { keyToId } from '../text/keys.ts';
import { letterOf, sortKey } from '../text/words.ts';
import type { Album, Artist, Song } from '../types.ts';
import {
  keyAt,
  type Member,
  namesakesOf,
  type Place,
  slotAt,
  trackAt,
} from './member.ts';
import { toRecordings } from './recordings.ts';

/** The songs of these tracks, each once, in the order of its first track. */
export function toSongs(
  members: readonly Member[],
  places: readonly Place[],
): Song[] {
  const recordings = new Map<number, { id: string; copies: Place[] }>();
  const songs = new Map<number, Song>();
  for (const place of places) {
    const slot = slotAt('tracks', place);
    if (songs.has(slot)) continue;
    if (!recordings.has(slot)) {
      const id = keyToId(keyAt('tracks', place));
      const namesakes = namesakesOf(members, 'tracks', place);
      toRecordings(namesakes).forEach((copies, index) => {
        const recording = { id: `${id}-${index}`, copies };
        recordings.set(slotAt('tracks', copies[0] ?? place), recording);
      });
    }
    const { id = '', copies = [] } = recordings.get(slot) ?? {};
    const others = copies.filter(({ member }) => member !== place.member);
    songs.set(slot, { id, copies: [trackAt(place), ...others.map(trackAt)] });
  }
  return [...songs.values()];
}

/** The rows that these artists or albums list. */
export function follow(
  places: readonly Place[],
  lists: (member: Member) => RowLists,
): Place[] {
  return places.flatMap(({ member, row }) =>
    Array.from(listAt(lists(member), row), (item) => ({ member, row: item })),
  );
}

const TRACK_LISTS = { artists: 'artistTracks', albums: 'albumTracks' } as const;

/** What artists and albums have in common. They are spelled as the library with most of their songs has it. */
function summarise(group: 'artists' | 'albums', places: readonly Place[]) {
  const songs = new Set<number | undefined>();
  let fullest: Place | undefined;
  let most = -1;
  for (const place of places) {
    const { starts, items } = place.member[TRACK_LISTS[group]];
    const { slots } = place.member.links.tracks;
    const from = starts[place.row] ?? 0;
    const to = starts[place.row + 1] ?? 0;
    for (let i = from; i < to; i++) songs.add(slots[items[i] ?? 0]);
    if (to - from > most) {
      fullest = place;
      most = to - from;
    }
  }
  if (!fullest) throw new RangeError('An artist or album needs a row.');
  return {
    fullest,
    id: keyToId(keyAt(group, fullest)),
    songCount: songs.size,
    ownerIds: places.map(({ member }) => member.ownerId),
  };
}

/** `places` are the artist's rows, one in each library that has them. */
export function toArtist(places: readonly Place[]): Artist {
  const { fullest, id, songCount, ownerIds } = summarise('artists', places);
  const name = fullest.member.artistNames[fullest.row] ?? '';
  return { id, name, letter: letterOf(name), songCount, ownerIds };
}

export function toAlbum(places: readonly Place[]): Album {
  const { fullest, id, songCount, ownerIds } = summarise('albums', places);
  const name = fullest.member.albumNames[fullest.row] ?? '';
  const artist = fullest.member.albumCredits[fullest.row] ?? '';
  const letter = letterOf(name);
  return { id, name, artist, letter, songCount, ownerIds };
}

/** A to Z by name, then by id. */
export function sortByName<T extends { readonly id: string }>(
  items: readonly T[],
  nameOf: (item: T) => string,
): T[] {
  const byKey = new Map<string, T>();
  for (const item of items) {
    byKey.set(`${sortKey(nameOf(item))}\0${item.id}`, item);
  }
  // With no comparator, the sort stays in native code.
  return [...byKey.keys()].sort().flatMap((key) => byKey.get(key) ?? []);
}

export function byDiscAndTrack(a: Place, b: Place): number {
  const first = trackAt(a);
  const second = trackAt(b);
  const last = Number.MAX_SAFE_INTEGER;
  return (
    (first.discNumber || 1) - (second.discNumber || 1) ||
    (first.trackNumber || last) - (second.trackNumber || last) ||
    compareText(sortKey(first.title), sortKey(second.title))
  );
}
