import {
  type Cause,
  isPrivateSound,
  openSong,
  readSong,
  shortHash,
  songEntry,
  type Tags,
} from '@group-music/library';
import {
  attemptAsync,
  fail,
  type LibraryEntry,
  ok,
  type Result,
} from '@group-music/protocol';
import type { PickedFile } from './sources';

const SAMPLE_BYTES = 1024;

export interface Import {
  readonly fileName: string;
  readonly entry: LibraryEntry;
}

/** Names a song by its size, its tags and a sample of its audio, so that a second pick of it is known. */
async function identify(file: PickedFile, tags: Tags): Promise<Import> {
  const song = await openSong(file);
  try {
    const sample = await song.read(Math.floor(song.size / 2), SAMPLE_BYTES);
    const key = JSON.stringify([
      song.size,
      tags,
      String.fromCharCode(...sample),
    ]);
    return {
      // An iPhone plays a file only under the right ending.
      fileName: `${shortHash(key)}.${song.extension}`,
      entry: songEntry({ key, folder: file.folder }, tags),
    };
  } finally {
    song.close();
  }
}

/** Reads a picked file, and tells what it would be kept as. */
export async function admit(file: PickedFile): Promise<Result<Import, Cause>> {
  if (isPrivateSound(file.path)) return fail('notMusic');
  const tags = await readSong(file);
  if (!tags.ok) return tags;
  const identified = await attemptAsync(() => identify(file, tags.value));
  return identified.ok ? ok(identified.value) : fail('cannotOpen');
}
