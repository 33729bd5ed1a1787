import type { Track } from '@group-music/protocol';
import { packUints, type Uints } from '../collections.ts';
import { HEAVY_STEPS, LIGHT_STEPS, type Work } from '../slices.ts';
import { joinKeys, type Key } from '../text/keys.ts';
import { isLiveAlbum } from '../text/tags.ts';
import type { Group } from '../types.ts';
import { groupAlbums, type LibraryAlbum, type TaggedTrack } from './albums.ts';
import {
  artistsOf,
  type Name,
  NameReader,
  type Names,
  NO_NAME,
} from './names.ts';
import { buildShelf, type Rows, type Shelf } from './shelf.ts';
import { collectionStanding, trackStanding } from './standing.ts';

/** A list of numbers for each row. */
export interface RowLists {
  readonly starts: Uints;
  readonly items: Uints;
}

/** One owner's index. It never changes, and knows nothing of the others. */
export interface Library {
  readonly ownerId: string;
  readonly tracks: readonly Track[];
  readonly names: Names;
  readonly shelves: Readonly<Record<Group, Shelf>>;
  readonly artistNames: readonly string[];
  readonly albumNames: readonly string[];
  readonly albumCredits: readonly string[];
  readonly artistTracks: RowLists;
  readonly artistGuestSpots: RowLists;
  readonly artistAlbums: RowLists;
  readonly albumTracks: RowLists;
}

interface LibraryArtist {
  readonly name: Name;
  readonly tracks: number[];
  readonly guestSpots: number[];
  readonly albums: number[];
}

export function listAt({ starts, items }: RowLists, row: number): Uints {
  return items.subarray(starts[row], starts[row + 1]);
}

function* packLists<T>(
  rows: readonly T[],
  listOf: (row: T) => readonly number[],
  max: number,
): Work<RowLists> {
  const starts = [0];
  const items: number[] = [];
  for (const row of rows) {
    const list = listOf(row);
    for (let i = 0; i < list.length; i++) items.push(list[i] ?? 0);
    if (starts.push(items.length) % LIGHT_STEPS === 0) yield;
  }
  return {
    starts: packUints(starts, items.length),
    items: packUints(items, max),
  };
}

export function songKey(title: Name, artist: Name): Key {
  return joinKeys(title.key, artist.key);
}

function* readTracks(tracks: readonly Track[], reader: NameReader) {
  const tagged: TaggedTrack[] = [];
  const rows: Rows = { width: 3, names: [], keys: [], standings: [] };
  for (const track of tracks) {
    const row = tagged.length;
    const title = reader.title(track.title);
    const artist = reader.credit(track.artist);
    const album = reader.title(track.album);
    const albumArtist = reader.credit(track.albumArtist ?? '');
    tagged.push({ row, track, title, artist, album, albumArtist });
    // A single's album says nothing that its title does not.
    const albumName = album === title ? NO_NAME : album;
    rows.names.push(title.number, artist.number, albumName.number);
    rows.keys.push(songKey(title, artist));
    const isPlain = !title.isVersion && !isLiveAlbum(track.album);
    rows.standings.push(trackStanding(track.title, isPlain));
    if (row % HEAVY_STEPS === 0) yield;
  }
  return { tagged, rows };
}

function* groupArtists(
  tracks: readonly TaggedTrack[],
  albums: readonly LibraryAlbum[],
  various: Name,
): Work<LibraryArtist[]> {
  const artists = new Map<Key, LibraryArtist>();
  const artistNamed = (name: Name) => {
    let artist = artists.get(name.key);
    if (!artist) {
      artist = { name, tracks: [], guestSpots: [], albums: [] };
      artists.set(name.key, artist);
    }
    return artist;
  };
  for (const { row, artist: credit } of tracks) {
    const names = artistsOf(credit);
    for (const name of names) {
      const artist = artistNamed(name);
      artist.tracks.push(row);
      if (name.key !== names[0]?.key) artist.guestSpots.push(row);
    }
    if (row % LIGHT_STEPS === 0) yield;
  }
  let row = 0;
  for (const album of albums) {
    if (album.credit.key !== various.key) {
      for (const name of artistsOf(album.credit)) {
        const artist = artistNamed(name);
        artist.albums.push(row);
        if (!album.isTagged) continue;
        for (const track of album.tracks) {
          const isCredited = artistsOf(track.artist).some(
            ({ key }) => key === name.key,
          );
          if (!isCredited) artist.tracks.push(track.row);
        }
      }
    }
    if (++row % LIGHT_STEPS === 0) yield;
  }
  return [...artists.values()];
}

function* artistRows(artists: readonly LibraryArtist[]): Work<Rows> {
  const rows: Rows = { width: 1, names: [], keys: [], standings: [] };
  for (const { name, tracks } of artists) {
    rows.names.push(name.number);
    rows.standings.push(collectionStanding(name.text, tracks.length, true));
    if (rows.keys.push(name.key) % LIGHT_STEPS === 0) yield;
  }
  return rows;
}

function* albumRows(albums: readonly LibraryAlbum[]): Work<Rows> {
  const rows: Rows = { width: 2, names: [], keys: [], standings: [] };
  for (const { key, name, credit, tracks } of albums) {
    rows.names.push(name.number, credit.number);
    rows.standings.push(
      collectionStanding(name.text, tracks.length, !name.isVersion),
    );
    if (rows.keys.push(key) % LIGHT_STEPS === 0) yield;
  }
  return rows;
}

export function* buildLibrary(
  ownerId: string,
  tracks: readonly Track[],
): Work<Library> {
  const reader = new NameReader();
  const various = reader.credit('Various Artists');
  const { tagged, rows } = yield* readTracks(tracks, reader);
  const albums = yield* groupAlbums(tagged, various);
  const artists = yield* groupArtists(tagged, albums, various);
  const names = yield* reader.build();
  const max = tracks.length;
  return {
    ownerId,
    tracks,
    names,
    shelves: {
      tracks: yield* buildShelf(rows, names),
      artists: yield* buildShelf(yield* artistRows(artists), names),
      albums: yield* buildShelf(yield* albumRows(albums), names),
    },
    artistNames: artists.map(({ name }) => name.text),
    albumNames: albums.map(({ name }) => name.text),
    albumCredits: albums.map(({ credit }) => credit.text),
    artistTracks: yield* packLists(artists, (artist) => artist.tracks, max),
    artistGuestSpots: yield* packLists(artists, (one) => one.guestSpots, max),
    artistAlbums: yield* packLists(artists, (artist) => artist.albums, max),
    albumTracks: yield* packLists(
      albums,
      (album) => album.tracks.map(({ row }) => row),
      max,
    ),
  };
}
