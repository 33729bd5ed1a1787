import { LIMITS } from '../limits.ts';
import type { LibraryEntry } from '../track.ts';
import { countColumn, idColumn, optional, tagColumn } from './columns.ts';
import { defineTable } from './table.ts';

export const libraryPageTable = defineTable<LibraryEntry>(LIMITS.pageTracks, {
  assetId: idColumn,
  title: tagColumn,
  artist: tagColumn,
  album: tagColumn,
  durationMs: countColumn,
  albumArtist: optional(tagColumn),
  discNumber: optional(countColumn),
  trackNumber: optional(countColumn),
  folderKey: optional(idColumn),
});

export function pageCount(trackCount: number): number {
  return Math.ceil(trackCount / LIMITS.pageTracks);
}
