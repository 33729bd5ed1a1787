import { type ByteSource, memorySource } from '../byte-source.ts';
import {
  bigEndian,
  fromLatin1,
  joinBytes,
  latin1,
  sizeBytes,
} from '../bytes.ts';
import type { Wanted } from './wanted.ts';

const HEADER_BYTES = 10;
const UNSYNCHRONISED = 0x80;
const EXTENDED_HEADER = 0x40;
const FOOTER = 0x10;
const MAX_TEXT_BYTES = 4096;

/** The frames that we use: each ID3v2.4 name, then the one that ID3v2.2 had for it. */
const FRAMES: Record<Wanted, readonly (readonly [string, string])[]> = {
  text: [
    ['TIT2', 'TT2'],
    ['TPE1', 'TP1'],
    ['TALB', 'TAL'],
    ['TPE2', 'TP2'],
    ['TRCK', 'TRK'],
    ['TPOS', 'TPA'],
  ],
  pictures: [['APIC', 'PIC']],
};

/** The length of the ID3v2 tag that `head` starts with, or 0. */
export function id3Length(head: Uint8Array): number {
  if (latin1(head, 0, 3) !== 'ID3') return 0;
  const headers = bigEndian(head, 5, 1) & FOOTER ? 2 : 1;
  return bigEndian(head, 6, 4, 7) + headers * HEADER_BYTES;
}

/** ID3v2.2 names a picture's format by three letters, where later versions have a MIME type. */
function withMimeType(picture: Uint8Array): Uint8Array {
  const mimeType = fromLatin1(`image/${latin1(picture, 1, 3)}\0`);
  return joinBytes([picture.subarray(0, 1), mimeType, picture.subarray(4)]);
}

async function copyFrames(
  source: ByteSource,
  [start, end]: readonly [number, number],
  version: number,
  wanted: Wanted,
): Promise<Uint8Array[]> {
  const [fieldBytes, headerBytes] = version === 2 ? [3, 6] : [4, 10];
  const copied = [];
  for (let at = start; at + headerBytes <= end; ) {
    const header = await source.read(at, headerBytes);
    if (!header[0]) break;
    const id = latin1(header, 0, fieldBytes);
    const size = bigEndian(header, fieldBytes, fieldBytes, version < 4 ? 8 : 7);
    const bodyAt = at + headerBytes;
    at = bodyAt + size;

    const name = FRAMES[wanted].find((names) => names.includes(id))?.[0];
    // The format flags that remain mean compression or encryption, which no player reads.
    const flags = bigEndian(header, 9, 1);
    if (!name || at > end || flags > (version < 4 ? 0 : 3)) continue;
    const length = wanted === 'text' ? Math.min(size, MAX_TEXT_BYTES) : size;
    const read = await source.read(bodyAt, length);
    const body = id === 'PIC' ? withMimeType(read) : read;
    copied.push(fromLatin1(name), sizeBytes(body.length, 7));
    copied.push(Uint8Array.of(0, flags), body);
  }
  return copied;
}

async function framesOfTag(
  file: ByteSource,
  tagAt: number,
  header: Uint8Array,
  wanted: Wanted,
): Promise<Uint8Array[]> {
  const [, , , version = 0, , flags = 0] = header;
  let source = file;
  let start = tagAt + HEADER_BYTES;
  let end = start + bigEndian(header, 6, 4, 7);
  if (flags & UNSYNCHRONISED && version < 4) {
    const raw = await file.read(start, end - start);
    source = memorySource(raw.filter((b, at) => b || raw[at - 1] !== 0xff));
    [start, end] = [0, source.size];
  }
  if (flags & EXTENDED_HEADER) {
    const size = bigEndian(await source.read(start, 4), 0, 4, 7);
    start += version < 4 ? size + 4 : size;
  }
  return copyFrames(source, [start, end], version, wanted);
}

/**
 * The wanted frames of the ID3v2 tags at `start`, as one ID3v2.4 tag. music-metadata splits
 * an older tag's artist at "/", so AC/DC would become two, and reads pictures that it then drops.
 */
export async function condenseId3(
  source: ByteSource,
  start: number,
  wanted: Wanted,
): Promise<Uint8Array> {
  const tags = [];
  for (let at = start; ; ) {
    const header = await source.read(at, HEADER_BYTES);
    const length = id3Length(header);
    if (length === 0) break;
    tags.push(await framesOfTag(source, at, header, wanted));
    at += length;
  }
  const frames = joinBytes(tags.flat());
  const size = sizeBytes(frames.length, 7);
  return joinBytes([fromLatin1('ID3\x04\0\0'), size, frames]);
}
