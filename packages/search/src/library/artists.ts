import { LIGHT_STEPS, type Work } from '../slices.ts';
import type { Key } from '../text/keys.ts';
import type { LibraryAlbum, TaggedTrack } from './albums.ts';
import { artistsOf, type Name } from './names.ts';
import { type RowLists, RowListsBuilder } from './row-lists.ts';

/** The artists of one library, one to a row. */
export interface LibraryArtists {
  readonly names: readonly Name[];
  readonly tracks: RowLists;
  readonly guestSpots: RowLists;
  readonly albums: RowLists;
}

function credits({ artist }: TaggedTrack, { key }: Name): boolean {
  return artistsOf(artist).some((name) => name.key === key);
}

/** `various` is the credit of the albums that are no artist's. */
export function* groupArtists(
  tracks: readonly TaggedTrack[],
  albums: readonly LibraryAlbum[],
  various: Name,
): Work<LibraryArtists> {
  const names: Name[] = [];
  const rows = new Map<Key, number>();
  function rowOf(name: Name): number {
    let row = rows.get(name.key);
    if (row === undefined) {
      row = names.push(name) - 1;
      rows.set(name.key, row);
    }
    return row;
  }

  const ownTracks = new RowListsBuilder();
  const guestSpots = new RowListsBuilder();
  for (let row = 0, track = tracks[0]; track; track = tracks[++row]) {
    const artists = artistsOf(track.artist);
    for (let i = 0, name = artists[0]; name; name = artists[++i]) {
      const artist = rowOf(name);
      ownTracks.add(artist, row);
      if (i > 0 && name.key !== artists[0]?.key) guestSpots.add(artist, row);
    }
    if (row % LIGHT_STEPS === 0) yield;
  }

  const ownAlbums = new RowListsBuilder();
  for (let row = 0, album = albums[0]; album; album = albums[++row]) {
    if (row % LIGHT_STEPS === 0) yield;
    if (album.credit.key === various.key) continue;
    const artists = artistsOf(album.credit);
    for (let i = 0, name = artists[0]; name; name = artists[++i]) {
      const artist = rowOf(name);
      ownAlbums.add(artist, row);
      if (!album.isTagged) continue;
      for (const track of album.tracks) {
        if (!credits(track, name)) ownTracks.add(artist, track.row);
      }
    }
  }
  return {
    names,
    tracks: yield* ownTracks.build(names.length, tracks.length),
    guestSpots: yield* guestSpots.build(names.length, tracks.length),
    albums: yield* ownAlbums.build(names.length, albums.length),
  };
}
