import { append } from '../collections.ts';
import { songKey } from '../library/library.ts';
import { NameReader, NO_NAME } from '../library/names.ts';
import { fold } from '../text/fold.ts';
import { idToKey } from '../text/keys.ts';
import { sortKey } from '../text/words.ts';
import type {
  Artist,
  Catalog,
  Group,
  Song,
  SongDescription,
} from '../types.ts';
import { AToZ } from './a-to-z.ts';
import {
  ALONE,
  type Member,
  type Place,
  placesWithKey,
  trackAt,
} from './member.ts';
import { SAME_LENGTH_MS } from './recordings.ts';
import type { Roster } from './roster.ts';
import { byDiscAndTrack, follow, toAlbum, toArtist, toSongs } from './views.ts';

type Browsing = Omit<
  Catalog,
  'setLibrary' | 'removeLibrary' | 'version' | 'subscribe' | 'search'
>;

function everyRow(members: readonly Member[], group: Group): Place[] {
  const places: Place[] = [];
  for (const member of members) {
    const { size } = member.shelves[group];
    for (let row = 0; row < size; row++) places.push({ member, row });
  }
  return places;
}

/** Makes one artist or album of the rows in each slot, and lists them A to Z. */
function mergeAToZ<T extends Artist>(
  group: Group,
  places: readonly Place[],
  merge: (same: readonly Place[], list: AToZ<T>) => T,
): T[] {
  const list = new AToZ<T>();
  const bySlot = new Map<number, Place[]>();
  for (let i = 0, place = places[0]; place; place = places[++i]) {
    const { slots, shared } = place.member.links[group];
    if (shared[place.row] === ALONE) merge([place], list);
    else append(bySlot, slots[place.row] ?? 0, place);
  }
  for (const same of bySlot.values()) merge(same, list);
  return list.list();
}

function isLoose(place: Place): boolean {
  const { names, width } = place.member.shelves.tracks;
  const hasArtist = names[place.row * width + 1] !== NO_NAME.number;
  return !hasArtist || fold(trackAt(place).album).trim() === '';
}

function findSong(
  members: readonly Member[],
  { title, artist, durationMs }: SongDescription,
): Song | undefined {
  const reader = new NameReader();
  const key = songKey(reader.title(title), reader.credit(artist));
  const gap = ({ copies }: Song) =>
    Math.min(
      ...copies.map((copy) => {
        if (!durationMs) return 0;
        // A copy of unknown length will do when there is no closer one.
        if (!copy.durationMs) return SAME_LENGTH_MS;
        return Math.abs(copy.durationMs - durationMs);
      }),
    );
  return toSongs(members, placesWithKey(members, 'tracks', key))
    .filter((song) => gap(song) <= SAME_LENGTH_MS)
    .sort((a, b) => gap(a) - gap(b) || b.copies.length - a.copies.length)[0];
}

export function createBrowsing(roster: Roster): Browsing {
  const placesOf = (group: Group, id: string, ownerId?: string) =>
    placesWithKey(roster.within(ownerId), group, idToKey(id));
  function songsAToZ(places: readonly Place[]): Song[] {
    const list = new AToZ<Song>();
    for (const song of toSongs(roster.members, places)) {
      list.add(sortKey(song.copies[0].title), song);
    }
    return list.list();
  }

  return {
    artists(ownerId) {
      const places = everyRow(roster.within(ownerId), 'artists');
      return mergeAToZ('artists', places, toArtist);
    },
    albums(ownerId) {
      const places = everyRow(roster.within(ownerId), 'albums');
      return mergeAToZ('albums', places, toAlbum);
    },
    artist(artistId, ownerId) {
      const places = placesOf('artists', artistId, ownerId);
      return places.length > 0 ? toArtist(places) : undefined;
    },
    album(albumId, ownerId) {
      const places = placesOf('albums', albumId, ownerId);
      return places.length > 0 ? toAlbum(places) : undefined;
    },
    artistTracks(artistId, ownerId) {
      const places = placesOf('artists', artistId, ownerId);
      return songsAToZ(follow(places, (member) => member.artistTracks));
    },
    guestSpots(artistId, ownerId) {
      const places = placesOf('artists', artistId, ownerId);
      return songsAToZ(follow(places, (member) => member.artistGuestSpots));
    },
    artistAlbums(artistId, ownerId) {
      const places = placesOf('artists', artistId, ownerId);
      const rows = follow(places, (member) => member.artistAlbums);
      return mergeAToZ('albums', rows, toAlbum);
    },
    albumTracks(albumId, ownerId) {
      const places = placesOf('albums', albumId, ownerId);
      const tracks = follow(places, (member) => member.albumTracks);
      return toSongs(roster.members, tracks.sort(byDiscAndTrack));
    },
    looseTracks: (ownerId) =>
      songsAToZ(everyRow(roster.within(ownerId), 'tracks').filter(isLoose)),
    findSong: (description) => findSong(roster.members, description),
  };
}
