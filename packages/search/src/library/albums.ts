import type { Track } from '@group-music/protocol';
import { append, compareText } from '../collections.ts';
import { HEAVY_STEPS, LIGHT_STEPS, type Work } from '../slices.ts';
import { joinKeys, type Key, NO_KEY } from '../text/keys.ts';
import { type Name, NO_NAME } from './names.ts';

/** A track with its tags read. */
export interface TaggedTrack {
  readonly row: number;
  readonly track: Track;
  readonly title: Name;
  readonly artist: Name;
  readonly album: Name;
  readonly albumArtist: Name;
}

export interface LibraryAlbum {
  /** From the name and the credit, so that albums merge across owners. */
  readonly key: Key;
  readonly name: Name;
  readonly credit: Name;
  /** The credit comes from an album artist tag, not from counting. */
  readonly isTagged: boolean;
  readonly tracks: TaggedTrack[];
}

function leadOf({ artist }: TaggedTrack): Name {
  return artist.parts ? (artist.parts[0] ?? NO_NAME) : artist;
}

/** Parts the tracks of one album name: by album artist, else by folder, else by lead artist. */
function partition(namesakes: readonly TaggedTrack[]): TaggedTrack[][] {
  // A track that lacks the album artist takes it from a neighbour that has it.
  const tagNear = new Map<string | Key, Key>();
  for (const tagged of namesakes) {
    const { key } = tagged.albumArtist;
    if (key === NO_KEY) continue;
    const lead = leadOf(tagged).key;
    const folder = tagged.track.folderKey;
    tagNear.set(key, key);
    if (!tagNear.has(lead)) tagNear.set(lead, key);
    if (folder) tagNear.set(folder, key).set(`${folder}/${lead}`, key);
  }
  const parts = new Map<string | Key, TaggedTrack[]>();
  for (const tagged of namesakes) {
    const lead = leadOf(tagged).key;
    const folder = tagged.track.folderKey;
    const near = folder
      ? (tagNear.get(`${folder}/${lead}`) ?? tagNear.get(folder) ?? folder)
      : (tagNear.get(lead) ?? lead);
    append(parts, tagged.albumArtist.key || near, tagged);
  }
  return [...parts.values()];
}

function majorityLead(tracks: readonly TaggedTrack[]): Name | undefined {
  const counts = new Map<Key, number>();
  for (const tagged of tracks) {
    const lead = leadOf(tagged);
    const count = (counts.get(lead.key) ?? 0) + 1;
    if (count > tracks.length / 2) return lead;
    counts.set(lead.key, count);
  }
  return undefined;
}

function toAlbum(
  name: Name,
  tracks: TaggedTrack[],
  various: Name,
): LibraryAlbum {
  const tag = tracks.find(({ albumArtist }) => albumArtist !== NO_NAME);
  const credit = tag?.albumArtist ?? majorityLead(tracks) ?? various;
  const key = joinKeys(name.key, credit.key);
  return { key, name, credit, isTagged: tag !== undefined, tracks };
}

function folderOf({ tracks, isTagged }: LibraryAlbum): string {
  return isTagged ? '' : (tracks[0]?.track.folderKey ?? '');
}

/** What `toAlbum` makes of one track, which is the commonest album by far, without its counting. */
function toLoneAlbum(track: TaggedTrack, tracks: TaggedTrack[]): LibraryAlbum {
  const { album: name, albumArtist } = track;
  const isTagged = albumArtist !== NO_NAME;
  const credit = isTagged ? albumArtist : leadOf(track);
  const key = joinKeys(name.key, credit.key);
  return { key, name, credit, isTagged, tracks };
}

/** Folders of one name and credit are the discs of a set, unless they hold the same disc. */
function joinDiscs(albums: LibraryAlbum[]): LibraryAlbum[] {
  albums.sort((a, b) => compareText(folderOf(a), folderOf(b)));
  const joined = new Map<Key, LibraryAlbum>();
  const discsSeen = new Map<string, number>();
  for (const album of albums) {
    let { key } = album;
    if (folderOf(album) !== '') {
      const disc = `${key}/${album.tracks[0]?.track.discNumber ?? 1}`;
      const earlier = discsSeen.get(disc) ?? 0;
      discsSeen.set(disc, earlier + 1);
      if (earlier > 0) key = joinKeys(key, earlier);
    }
    const set = joined.get(key);
    if (set) for (const track of album.tracks) set.tracks.push(track);
    else joined.set(key, { ...album, key });
  }
  return [...joined.values()];
}

/** The albums of one library. `various` is the credit of those that no artist leads. */
export function* groupAlbums(
  tracks: readonly TaggedTrack[],
  various: Name,
): Work<LibraryAlbum[]> {
  const byName = new Map<Key, TaggedTrack[]>();
  for (let row = 0, tagged = tracks[0]; tagged; tagged = tracks[++row]) {
    if (tagged.album.key !== NO_KEY) append(byName, tagged.album.key, tagged);
    if (row % LIGHT_STEPS === 0) yield;
  }
  const albums: LibraryAlbum[] = [];
  const lists = [...byName.values()];
  for (let i = 0, namesakes = lists[0]; namesakes; namesakes = lists[++i]) {
    const first = namesakes[0];
    if (!first) continue;
    if (namesakes.length === 1) {
      albums.push(toLoneAlbum(first, namesakes));
    } else {
      const parts = partition(namesakes).map((part) =>
        toAlbum(first.album, part, various),
      );
      for (const album of joinDiscs(parts)) albums.push(album);
    }
    if (i % HEAVY_STEPS === 0) yield;
  }
  return albums;
}
