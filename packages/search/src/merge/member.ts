import type { Track } from '@group-music/protocol';
import type { Library } from '../library/library.ts';
import type { Key } from '../text/keys.ts';
import type { Group } from '../types.ts';

export const GROUPS: readonly Group[] = ['tracks', 'artists', 'albums'];

/** No other row, in any library, has the same key. */
export const ALONE = 0;
/** Other rows have the key, or had it, and all have one slot. */
export const SHARED = 1;
/** The tracks with this key are several recordings. */
export const VERSIONS = 2;

/** How the rows of one shelf tie in with other libraries. */
export interface Links {
  /** Row `r` is at the catalogue-wide address `base + r`. */
  readonly base: number;
  /** For each row, the address of the one row that stands for its song, artist or album. */
  readonly slots: Int32Array;
  /** For each row, `ALONE`, `SHARED` or `VERSIONS`. */
  readonly shared: Uint8Array;
}

/** A library that has joined the catalogue. */
export interface Member extends Library {
  readonly links: Readonly<Record<Group, Links>>;
  /** It has the addresses from `base` up to `end`. */
  readonly base: number;
  readonly end: number;
}

/** A row on one of a member's shelves. */
export interface Place {
  readonly member: Member;
  readonly row: number;
}

/** Gives a library the first stretch of addresses that the others leave free. */
export function toMember(library: Library, others: readonly Member[]): Member {
  const { tracks, artists, albums } = library.shelves;
  const size = tracks.size + artists.size + albums.size;
  let base = 0;
  for (const other of [...others].sort((a, b) => a.base - b.base)) {
    if (other.base - base >= size) break;
    base = Math.max(base, other.end);
  }
  const links = {
    tracks: unlinked(base, tracks.size),
    artists: unlinked(base + tracks.size, artists.size),
    albums: unlinked(base + tracks.size + artists.size, albums.size),
  };
  return { ...library, links, base, end: base + size };
}

function unlinked(base: number, size: number): Links {
  const slots = new Int32Array(size);
  for (let row = 0; row < size; row++) slots[row] = base + row;
  return { base, slots, shared: new Uint8Array(size) };
}

export function placesWithKey(
  members: readonly Member[],
  group: Group,
  key: Key,
): Place[] {
  const places: Place[] = [];
  const low = key | 0;
  for (let i = 0, member = members[0]; member; member = members[++i]) {
    const { buckets, chains, keys } = member.shelves[group];
    let next = buckets[low & (buckets.length - 1)] ?? 0;
    for (; next !== 0; next = chains[next - 1] ?? 0) {
      if (keys[next - 1] === key) places.push({ member, row: next - 1 });
    }
  }
  return places;
}

/** Every row with the same key as this one, itself included. */
export function namesakesOf(
  members: readonly Member[],
  group: Group,
  place: Place,
): Place[] {
  return place.member.links[group].shared[place.row]
    ? placesWithKey(members, group, keyAt(group, place))
    : [place];
}

export function keyAt(group: Group, { member, row }: Place): Key {
  return member.shelves[group].keys[row] ?? 0;
}

export function slotAt(group: Group, { member, row }: Place): number {
  return member.links[group].slots[row] ?? 0;
}

export function trackAt({ member, row }: Place): Track {
  const track = member.tracks[row];
  if (!track) throw new RangeError(`No track in row ${row}.`);
  return track;
}
