import {
  type Clock,
  fail,
  ok,
  SOUNDCLOUD_URN,
  type SoundCloudTrack,
} from '@group-music/protocol';
import { createGet } from './api.ts';
import type { SoundCloudClient, SoundCloudResult } from './client.ts';
import { createSend, type Fetch, within } from './http.ts';
import type { TokenStore } from './kept-tokens.ts';
import type { SoundCloudKey } from './key.ts';
import { parseTrack } from './parse-track.ts';
import { searchTracks } from './search.ts';
import { LIVE_SERVICE, type Service } from './service.ts';
import { resolveStream } from './stream.ts';
import { createTokenSource } from './token-source.ts';

/** The longest that a call takes, however many requests it needs. */
export const SOUNDCLOUD_DEADLINE_MS = 10_000;

export interface ApiClientOptions {
  readonly key: SoundCloudKey;
  readonly fetch: Fetch;
  readonly clock: Clock;
  readonly store: TokenStore;
  readonly service?: Service;
}

export interface ApiClient extends SoundCloudClient {
  /** Gets a token and nothing else. With an empty store, that proves the key. */
  authorise(): SoundCloudResult<void>;
}

/** The client of SoundCloud's public API. Make one for each key, and share it. */
export function createApiClient(options: ApiClientOptions): ApiClient {
  const { key, fetch, clock, store, service = LIVE_SERVICE } = options;
  const send = createSend(fetch, clock);
  const token = createTokenSource({ key, service, send, clock, store });
  const api = { service, send, clock, token };
  const getPage = createGet(api);
  const getTrack = createGet(api);
  const getStream = createGet(api);

  // Work that is late goes on, so that a refresh under way still keeps its new tokens.
  function inTime<Value>(work: SoundCloudResult<Value>) {
    return within(clock, SOUNDCLOUD_DEADLINE_MS, work);
  }

  async function atTrack<Value>(
    urn: string,
    read: (url: string) => SoundCloudResult<Value>,
  ): SoundCloudResult<Value> {
    // A URN may come from a guest. The pattern admits nothing that means anything in a path.
    if (!SOUNDCLOUD_URN.test(urn)) return fail('notPlayable');
    return inTime(read(`${service.apiOrigin}/tracks/${urn}`));
  }

  async function readTrack(url: string): SoundCloudResult<SoundCloudTrack> {
    const answer = await getTrack(url);
    if (!answer.ok) return answer;
    const track = parseTrack(answer.value.body);
    return track ? ok(track) : fail('serviceError');
  }

  return {
    search: (query) => inTime(searchTracks(getPage, service, query)),
    track: (urn) => atTrack(urn, readTrack),
    streamUrl: (urn) =>
      atTrack(urn, (url) => resolveStream(getStream, service, url)),
    async authorise() {
      const access = await inTime(token());
      return access.ok ? ok(undefined) : access;
    },
  };
}
