import {
  type ByteSource,
  joinSources,
  memorySource,
  sliceSource,
} from '../byte-source.ts';
import { bigEndian, latin1, littleEndian, sizeBytes } from '../bytes.ts';
import { checkFlacComments, checkOggComments } from './comments.ts';
import type { Format } from './detect.ts';
import { condenseId3 } from './id3.ts';
import { condenseMp4 } from './mp4.ts';
import type { Wanted } from './wanted.ts';

const FORM_HEADER_BYTES = 12;

/** WAV and AIFF keep their ID3v2 tag in a chunk, anywhere in the file. */
async function condenseChunks(
  source: ByteSource,
  isWav: boolean,
  wanted: Wanted,
): Promise<ByteSource> {
  for (let at = FORM_HEADER_BYTES; at < source.size; ) {
    const header = await source.read(at, 8);
    if (!header[0]) break;
    const size = (isWav ? littleEndian : bigEndian)(header, 4, 4);
    const next = at + 8 + size + (size % 2);
    if (latin1(header, 0, 4).toUpperCase() === 'ID3 ') {
      const tag = await condenseId3(source, at + 8, wanted);
      const padding = new Uint8Array(tag.length % 2);
      const newSize = sizeBytes(tag.length + padding.length);
      return joinSources([
        sliceSource(source, 0, at + 4),
        ...[isWav ? newSize.reverse() : newSize, tag, padding].map(
          memorySource,
        ),
        sliceSource(source, next),
      ]);
    }
    at = next;
  }
  return source;
}

/** The file as the tag parser should see it: without the parts that it reads slowly or wrongly. */
export async function condense(
  source: ByteSource,
  { extension, start }: Format,
  wanted: Wanted,
): Promise<ByteSource> {
  const audio = sliceSource(source, start);
  switch (extension) {
    case 'm4a':
      return memorySource(await condenseMp4(audio, wanted));
    case 'wav':
    case 'aiff':
      return condenseChunks(audio, extension === 'wav', wanted);
    case 'ogg':
    case 'opus':
      await checkOggComments(audio);
      return audio;
    default:
      if (extension === 'flac') await checkFlacComments(audio);
      return joinSources([
        memorySource(await condenseId3(source, 0, wanted)),
        audio,
      ]);
  }
}
