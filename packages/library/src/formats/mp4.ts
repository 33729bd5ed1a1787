import type { ByteSource } from '../byte-source.ts';
import {
  bigEndian,
  fromLatin1,
  joinBytes,
  latin1,
  sizeBytes,
} from '../bytes.ts';
import { Unreadable } from '../unreadable.ts';
import type { Wanted } from './wanted.ts';

interface Box {
  readonly name: string;
  readonly start: number;
  readonly end: number;
}

const TRACK = 'moov/trak';
const LISTS = ['moov/udta/meta/ilst', 'moov/meta/ilst'];
const SAMPLE_SIZES = `${TRACK}/mdia/minf/stbl/stsz`;
const itemPaths = (names: readonly string[]) =>
  LISTS.flatMap((list) => names.map((name) => `${list}/${name}/data`));

const KEPT: Record<Wanted, readonly string[]> = {
  text: [
    `${TRACK}/tkhd`,
    `${TRACK}/mdia/mdhd`,
    `${TRACK}/mdia/hdlr`,
    `${TRACK}/mdia/minf/stbl/stsd`,
    SAMPLE_SIZES,
    ...itemPaths(['©nam', '©ART', '©alb', 'aART', 'trkn', 'disk']),
  ],
  pictures: itemPaths(['covr']),
};

async function boxAt(
  source: ByteSource,
  at: number,
  parentEnd: number,
): Promise<Box | null> {
  if (at + 8 > parentEnd) return null;
  const header = await source.read(at, 16);
  const size = bigEndian(header, 0, 4);
  const isLarge = size === 1;
  const start = at + (isLarge ? 16 : 8);
  const length = isLarge ? bigEndian(header, 8, 8) : size || parentEnd - at;
  const end = at + length;
  if (end < start || end > parentEnd) return null;
  return { name: latin1(header, 4, 4), start, end };
}

async function copyChildren(
  source: ByteSource,
  parent: Box,
  path: string,
  kept: readonly string[],
): Promise<Uint8Array> {
  // iTunes puts a version before the children of `meta`, and QuickTime does not.
  const isVersioned =
    parent.name === 'meta' &&
    bigEndian(await source.read(parent.start, 4), 0, 4) === 0;
  const parts: Uint8Array[] = parent.name === 'meta' ? [sizeBytes(0)] : [];
  let box = await boxAt(
    source,
    parent.start + (isVersioned ? 4 : 0),
    parent.end,
  );
  for (; box; box = await boxAt(source, box.end, parent.end)) {
    parts.push(await copyBox(source, box, `${path}/${box.name}`, kept));
  }
  return joinBytes(parts);
}

async function copyBox(
  source: ByteSource,
  box: Box,
  path: string,
  kept: readonly string[],
): Promise<Uint8Array> {
  let body: Uint8Array = new Uint8Array(0);
  if (kept.includes(path)) {
    // The parser insists on this table, so it gets an empty one.
    body =
      path === SAMPLE_SIZES
        ? new Uint8Array(12)
        : await source.read(box.start, box.end - box.start);
  } else if (kept.some((leaf) => leaf.startsWith(`${path}/`))) {
    body = await copyChildren(source, box, path, kept);
  }
  // A `meta` with nothing but its version is dropped too.
  if (body.length <= 4) return new Uint8Array(0);
  return joinBytes([sizeBytes(body.length + 8), fromLatin1(box.name), body]);
}

/**
 * An MP4 file cut down to the wanted boxes. music-metadata would decode a table entry
 * for each 23 ms of audio, and trusts a fragment that claims four billion of them.
 */
export async function condenseMp4(
  source: ByteSource,
  wanted: Wanted,
): Promise<Uint8Array> {
  let box = await boxAt(source, 0, source.size);
  while (box && box.name !== 'moov') {
    box = await boxAt(source, box.end, source.size);
  }
  if (!box) throw new Unreadable('damaged');
  return copyBox(source, box, box.name, KEPT[wanted]);
}
