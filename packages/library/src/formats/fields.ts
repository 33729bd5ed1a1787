import type { IAudioMetadata } from 'music-metadata';
import type { RawTags } from '../tags.ts';

/** Best first: ID3v1 cuts at 30 characters, and WAV's own tags have no known encoding. */
const TAG_TYPES = [
  'vorbis',
  'iTunes',
  'ID3v2.4',
  'APEv2',
  'exif',
  'AIFF',
  'ID3v1',
];

/**
 * Each field from the best tag that has it, values in the file's order. The parser's
 * own summary keeps the last of several titles, and mixes the artists of different tags.
 */
export function fieldsOf({ native }: IAudioMetadata): RawTags {
  function field(names: RegExp): string[] {
    for (const type of TAG_TYPES) {
      const texts = (native[type] ?? [])
        .filter(({ id }) => names.test(id))
        .map(({ value }) => String(value ?? ''));
      if (texts.some((text) => text.trim())) return texts;
    }
    return [];
  }
  const number = (names: RegExp) => Number.parseInt(field(names)[0] ?? '', 10);

  return {
    titles: field(/^(?:title|©nam|TIT2|INAM|NAME)$/i),
    artists: field(/^(?:artist|©ART|TPE1|IART|AUTH)$/i),
    albums: field(/^(?:album|©alb|TALB|IPRD)$/i),
    albumArtists: field(/^(?:album[ _]?artist|aART|TPE2)$/i),
    discNumber: number(/^(?:disc(?:number)?|disk|TPOS)$/i),
    trackNumber: number(/^(?:track(?:number)?|trkn|TRCK|ITRK|IPRT)$/i),
  };
}
