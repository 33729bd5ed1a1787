import { append } from '../collections.ts';
import { songKey } from '../library/library.ts';
import { NameReader, NO_NAME } from '../library/names.ts';
import { fold } from '../text/fold.ts';
import { idToKey } from '../text/keys.ts';
import type { Catalog, Group, Song, SongDescription } from '../types.ts';
import {
  type Member,
  type Place,
  placesWithKey,
  slotAt,
  trackAt,
} from './member.ts';
import { SAME_LENGTH_MS } from './recordings.ts';
import type { Roster } from './roster.ts';
import {
  byDiscAndTrack,
  follow,
  sortByName,
  toAlbum,
  toArtist,
  toSongs,
} from './views.ts';

type Browsing = Omit<
  Catalog,
  'setLibrary' | 'removeLibrary' | 'version' | 'subscribe' | 'search'
>;

function everyRow(members: readonly Member[], group: Group): Place[] {
  return members.flatMap((member) =>
    Array.from(member.links[group].slots, (_, row) => ({ member, row })),
  );
}

function bySlot(group: Group, places: readonly Place[]): Place[][] {
  const same = new Map<number, Place[]>();
  for (const place of places) append(same, slotAt(group, place), place);
  return [...same.values()];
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
  const songsAToZ = (places: readonly Place[]) =>
    sortByName(toSongs(roster.members, places), (song) => song.copies[0].title);

  return {
    artists(ownerId) {
      const places = everyRow(roster.within(ownerId), 'artists');
      const artists = bySlot('artists', places).map(toArtist);
      return sortByName(artists, ({ name }) => name);
    },
    albums(ownerId) {
      const places = everyRow(roster.within(ownerId), 'albums');
      const albums = bySlot('albums', places).map(toAlbum);
      return sortByName(albums, ({ name }) => name);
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
      return sortByName(
        bySlot('albums', rows).map(toAlbum),
        ({ name }) => name,
      );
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
