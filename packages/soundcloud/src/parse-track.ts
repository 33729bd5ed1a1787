import {
  cleanText,
  SOUNDCLOUD_ARTWORK,
  type SoundCloudTrack,
  soundCloudTrackSchema,
} from '@group-music/protocol';
import { boolean, number, object, string } from 'yup';

// SoundCloud promises no field, and sends null where it documents text.
const rowSchema = object({
  urn: string().required(),
  permalink_url: string().required(),
  title: string().nullable(),
  user: object({ username: string().nullable() }).nullable().optional(),
  duration: number().nullable(),
  artwork_url: string().nullable(),
  access: string().nullable(),
  streamable: boolean().nullable(),
}).required();

function artwork(url: string): string | null {
  // "Large" is 100 pixels, too few for the playing card and the lock screen.
  const larger = url.replace(/-large\.jpg$/, '-t300x300.jpg');
  return SOUNDCLOUD_ARTWORK.test(larger) ? larger : null;
}

/** Null for a row that cannot be identified or linked back to, or that makes no sense. */
export function parseTrack(row: unknown): SoundCloudTrack | null {
  if (!rowSchema.isValidSync(row, { strict: true })) return null;
  const track = {
    urn: row.urn,
    title: cleanText(row.title ?? '') || 'Untitled',
    uploader: cleanText(row.user?.username ?? '') || 'Unknown uploader',
    durationMs: Math.max(0, Math.round(row.duration ?? 0)),
    artworkUrl: artwork(row.artwork_url ?? ''),
    permalinkUrl: row.permalink_url,
    streamable: row.access === 'playable' && row.streamable !== false,
  };
  const isWhole = soundCloudTrackSchema.isValidSync(track, { strict: true });
  return isWhole ? track : null;
}
