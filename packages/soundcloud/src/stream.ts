import { fail, ok } from '@group-music/protocol';
import { object, string } from 'yup';
import type { Get } from './api.ts';
import type { SoundCloudResult } from './client.ts';
import { isOnApi, isPlaylist, type Service } from './service.ts';

const MOST_REDIRECTS = 3;

const streamsSchema = object({
  hls_aac_160_url: string().nullable(),
  hls_aac_96_url: string().nullable(),
  hls_mp3_128_url: string().nullable(),
}).required();

/** Follows redirects while they stay on the API. The signed address beyond it is the player's to fetch. */
async function follow(
  get: Get,
  service: Service,
  start: string,
): SoundCloudResult<string> {
  let url = start;
  for (let hops = 0; isOnApi(service, url); hops++) {
    if (hops === MOST_REDIRECTS) return fail('serviceError');
    const answer = await get(url);
    if (!answer.ok) return answer;
    const location = answer.value.headers.get('location');
    if (!location) return fail('serviceError');
    url = location;
  }
  return isPlaylist(service, url) ? ok(url) : fail('notPlayable');
}

export async function resolveStream(
  get: Get,
  service: Service,
  trackUrl: string,
): SoundCloudResult<string> {
  const answer = await get(`${trackUrl}/streams`);
  if (!answer.ok) return answer;
  const { body } = answer.value;
  if (!streamsSchema.isValidSync(body, { strict: true })) {
    return fail('serviceError');
  }
  const bestFirst = [
    body.hls_aac_160_url,
    body.hls_aac_96_url,
    body.hls_mp3_128_url,
  ];
  for (const url of bestFirst) {
    if (!url) continue;
    const playlist = await follow(get, service, url);
    // Only a fault of this one format is worth another request from the day's quota.
    if (playlist.ok || playlist.error !== 'notPlayable') return playlist;
  }
  return fail('notPlayable');
}
