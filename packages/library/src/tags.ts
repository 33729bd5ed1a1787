import { cleanText, type LibraryEntry } from '@group-music/protocol';

export type Tags = Omit<LibraryEntry, 'assetId' | 'folderKey'>;

/** Tags as a file or the system gives them: any of them missing, several to a field, uncleaned. */
export interface RawTags {
  readonly titles?: readonly string[];
  readonly artists?: readonly string[];
  readonly albums?: readonly string[];
  readonly albumArtists?: readonly string[];
  readonly seconds?: number | undefined;
  readonly discNumber?: number;
  readonly trackNumber?: number;
}

export const UNKNOWN_ARTIST = 'Unknown artist';
const UNTITLED = 'Untitled';
/** A longer duration or a higher number comes from a damaged header. */
const MAX_SECONDS = 7 * 24 * 60 * 60;
const MAX_NUMBER = 9_999;

/** Some tags hold several values in one string, parted by NUL. */
function values(texts: readonly string[] = []): string[] {
  const parts = texts.flatMap((text) => text.split('\0'));
  return [...new Set(parts.map((part) => cleanText(part)))].filter(Boolean);
}

function credit(names: readonly string[] | undefined): string {
  return cleanText(values(names).join('; '));
}

function ordinal(value: number | undefined): number | undefined {
  return value && value > 0 && value <= MAX_NUMBER ? value : undefined;
}

function titleFromName(fileName: string): string {
  // Only an ending with a letter in it is an extension: "Op. 27" and "No.5" keep theirs.
  const stem = fileName.replace(/^.*\/|\.(?=\d*[a-z])[a-z\d]{2,4}$/gis, '');
  return cleanText(stem) || UNTITLED;
}

/** Cleans tags and fills in what is missing. */
export function tidyTags(raw: RawTags, fileName: string): Tags {
  const { seconds = 0 } = raw;
  return {
    title: values(raw.titles)[0] ?? titleFromName(fileName),
    artist: credit(raw.artists) || UNKNOWN_ARTIST,
    album: values(raw.albums)[0] ?? '',
    durationMs:
      seconds > 0 && seconds <= MAX_SECONDS ? Math.round(seconds * 1000) : 0,
    albumArtist: credit(raw.albumArtists) || undefined,
    discNumber: ordinal(raw.discNumber),
    trackNumber: ordinal(raw.trackNumber),
  };
}
