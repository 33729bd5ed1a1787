import { attemptAsync, LIMITS, type Payload } from '@group-music/protocol';
import type { CacheFile, SessionCache } from '../ports/files.ts';
import type { Item } from './queue.ts';

/** Left free for the rest of the phone. */
const DISK_RESERVE_BYTES = 64 * 2 ** 20;

type FileInfo = Omit<Payload<'fileInfo'>, 'transferId'>;

interface Copy {
  readonly file: CacheFile;
  /** Handed to the disk, and maybe not yet written. */
  receivedBytes: number;
  writtenBytes: number;
  writes: Promise<unknown>;
  uri: string | null;
}

interface Song {
  readonly info: FileInfo;
  /** Null while the cache has no room for it. */
  copy: Copy | null;
}

export interface SongFilesOptions {
  readonly cache: SessionCache;
  /** The file will never fit, or the disk refused it. */
  onNoRoom(item: Item): void;
  onWhole(): void;
}

export type SongFiles = ReturnType<typeof createSongFiles>;

/** The host's copies of guests' songs, and which of them the cache has room for. */
export function createSongFiles({
  cache,
  onNoRoom,
  onWhole,
}: SongFilesOptions) {
  const songs = new Map<Item, Song>();
  const removals = new Map<Copy, Promise<unknown>>();
  let budgetBytes: number = LIMITS.cacheBytes;
  let lastFileNumber = 0;

  function discard(song: Song): void {
    const { copy } = song;
    if (!copy) return;
    song.copy = null;
    const removal = copy.writes
      .then(() => copy.file.remove())
      .then(() => removals.delete(copy));
    removals.set(copy, removal);
  }

  function createCopy({ extension }: FileInfo): Copy {
    return {
      file: cache.create(`song-${++lastFileNumber}.${extension}`),
      receivedBytes: 0,
      writtenBytes: 0,
      // An evicted file must be off the disk before another takes its room.
      writes: Promise.all(removals.values()),
      uri: null,
    };
  }

  function measureBudget(): void {
    let ownBytes = 0;
    for (const { copy } of songs.values()) ownBytes += copy?.writtenBytes ?? 0;
    // A file on its way out still fills the disk, and its room is about to be free.
    for (const copy of removals.keys()) ownBytes += copy.writtenBytes;
    const diskBytes =
      ownBytes + Math.max(0, cache.freeBytes() - DISK_RESERVE_BYTES);
    budgetBytes = Math.min(LIMITS.cacheBytes, diskBytes);
  }

  return {
    /** Null until the file is whole. */
    uriOf: (item: Item) => songs.get(item)?.copy?.uri ?? null,
    /** Null when the song has no room yet. */
    receivedBytesOf: (item: Item) =>
      songs.get(item)?.copy?.receivedBytes ?? null,

    /** Whether every byte has arrived, so that only the disk is still at work. */
    isLanding(item: Item): boolean {
      const song = songs.get(item);
      return song !== undefined && song.copy?.receivedBytes === song.info.size;
    },

    /** Whether its owner has anything to send that the cache could take. */
    wants(item: Item): boolean {
      const song = songs.get(item);
      return (
        !song ||
        (song.copy !== null && song.copy.receivedBytes < song.info.size)
      );
    },

    /** Keeps what has arrived only if it is part of this same file. */
    describe(item: Item, info: FileInfo): void {
      const known = songs.get(item);
      const isSameFile =
        known?.info.size === info.size &&
        known.info.version === info.version &&
        known.info.extension === info.extension;
      measureBudget();
      if (isSameFile) return;
      if (known) discard(known);
      songs.set(item, { info, copy: null });
    },

    /** Gives room to the highest items, and deletes the files of the rest and of items that have gone. */
    allot(playing: Item | null, upcoming: readonly Item[]): void {
      if (songs.size === 0) return;
      const ranked = playing ? [playing, ...upcoming] : upcoming;
      const live = new Set(ranked);
      for (const [item, song] of songs) {
        if (live.has(item)) continue;
        discard(song);
        songs.delete(item);
      }

      const admitted: Song[] = [];
      let freeBytes = budgetBytes;
      for (const item of ranked) {
        const song = songs.get(item);
        if (!song) continue;
        if (item === playing || song.info.size <= freeBytes) {
          freeBytes -= song.info.size;
          if (!song.copy) admitted.push(song);
          continue;
        }
        discard(song);
        if (song.info.size > budgetBytes) onNoRoom(item);
      }
      for (const song of admitted) song.copy = createCopy(song.info);
    },

    append(item: Item, bytes: Uint8Array, onWritten: () => void): void {
      const song = songs.get(item);
      const copy = song?.copy;
      if (!copy) return;
      copy.receivedBytes += bytes.length;
      copy.writes = copy.writes.then(async () => {
        if (song.copy !== copy) return;
        const written = await attemptAsync(async () => {
          await copy.file.append(bytes);
          copy.writtenBytes += bytes.length;
          if (copy.writtenBytes === song.info.size)
            copy.uri = await copy.file.finish();
        });
        if (song.copy !== copy) return;
        if (!written.ok) {
          discard(song);
          onNoRoom(item);
        } else if (copy.uri) onWhole();
        else onWritten();
      });
    },

    async clear(): Promise<void> {
      for (const song of songs.values()) discard(song);
      songs.clear();
      await Promise.all(removals.values());
      await cache.clear();
    },
  };
}
