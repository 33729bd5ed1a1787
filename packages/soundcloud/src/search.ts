import {
  cleanText,
  fail,
  LIMITS,
  ok,
  type SoundCloudTrack,
} from '@group-music/protocol';
import { array, object, string } from 'yup';
import type { Get } from './api.ts';
import type { SoundCloudResult } from './client.ts';
import { formEncode } from './http.ts';
import { parseTrack } from './parse-track.ts';
import type { Service } from './service.ts';

const MOST_RESULTS = 50;
// Pages can come short, and `next_href` can go on past the end.
const MOST_PAGES = 3;

const pageSchema = object({
  collection: array().required(),
  next_href: string().nullable(),
}).required();

interface Page {
  readonly tracks: SoundCloudTrack[];
  readonly next: string | null;
}

async function readPage(get: Get, url: string): SoundCloudResult<Page> {
  const answer = await get(url);
  if (!answer.ok) {
    return answer.error === 'notPlayable' ? fail('serviceError') : answer;
  }
  const { body } = answer.value;
  if (!pageSchema.isValidSync(body, { strict: true })) {
    return fail('serviceError');
  }
  if (body.collection.length === 0) return ok({ tracks: [], next: null });
  const tracks = body.collection.flatMap((row) => parseTrack(row) ?? []);
  return ok({ tracks, next: body.next_href ?? null });
}

export async function searchTracks(
  get: Get,
  service: Service,
  query: string,
): SoundCloudResult<SoundCloudTrack[]> {
  const words = cleanText(query, LIMITS.queryLength);
  if (!words) return ok([]);

  const found = new Map<string, SoundCloudTrack>();
  let url: string | null = `${service.apiOrigin}/tracks?${formEncode({
    q: words,
    // Without snippets, a search can show remixes and hide the original.
    access: 'playable,preview',
    limit: String(MOST_RESULTS),
    linked_partitioning: 'true',
  })}`;
  for (let count = 0; url && count < MOST_PAGES; count++) {
    const page = await readPage(get, url);
    if (!page.ok) {
      if (found.size === 0) return page;
      break;
    }
    for (const track of page.value.tracks) found.set(track.urn, track);
    url = found.size < MOST_RESULTS ? page.value.next : null;
  }
  return ok([...found.values()].slice(0, MOST_RESULTS));
}
