import {
  type AudioFile,
  attemptAsync,
  fail,
  LIMITS,
  libraryPageTable,
  localTrack,
  ok,
  type Result,
  splitTrackId,
  type Track,
} from '@group-music/protocol';
import type { SharedLibrary } from '../ports/files.ts';

/** A whole library, as tracks to show and as pages to pass on. */
export interface Library {
  readonly tracks: readonly Track[];
  find(trackId: string): Track | undefined;
  page(index: number): string | undefined;
}

export interface OwnLibrary extends Library {
  readonly source: SharedLibrary;
  /** Whether songs past the limit were left out. */
  readonly isCut: boolean;
  /** Opens only a track of this library. */
  open(trackId: string): Promise<Result<AudioFile, 'notShared' | 'unreadable'>>;
}

export function createOwnLibrary(
  ownerId: string,
  source: SharedLibrary,
): OwnLibrary {
  const entries = source.entries.slice(0, LIMITS.libraryTracks);
  const tracks = entries.map((entry) => localTrack(ownerId, entry));
  const byId = new Map(tracks.map((track) => [track.id, track]));
  const pages: string[] = [];

  return {
    source,
    tracks,
    isCut: entries.length < source.entries.length,
    find: (trackId) => byId.get(trackId),
    page(index) {
      const start = index * LIMITS.pageTracks;
      if (start >= entries.length) return undefined;
      pages[index] ??= libraryPageTable.write(
        entries.slice(start, start + LIMITS.pageTracks),
      );
      return pages[index];
    },
    async open(trackId) {
      if (!byId.has(trackId)) return fail('notShared');
      const file = await attemptAsync(() =>
        source.open(splitTrackId(trackId).key),
      );
      return file.ok ? ok(file.value) : fail('unreadable');
    },
  };
}
