import {
  fail,
  ok,
  type Result,
  type SoundCloudFailure,
  type SoundCloudTrack,
} from '@group-music/protocol';
import type { SoundCloudClient } from '../client.ts';

export interface LocalSoundCloud extends SoundCloudClient {
  /** While set, every call fails with it. */
  failure: SoundCloudFailure | null;
}

/** A client with fixed results, for tests only. Its addresses lead nowhere. */
export function createLocalSoundCloud(
  tracks: readonly SoundCloudTrack[],
): LocalSoundCloud {
  let signature = 0;

  function find(urn: string): Result<SoundCloudTrack, SoundCloudFailure> {
    if (local.failure) return fail(local.failure);
    const found = tracks.find((track) => track.urn === urn);
    return found ? ok(found) : fail('notPlayable');
  }

  const local: LocalSoundCloud = {
    failure: null,
    async search(query) {
      if (local.failure) return fail(local.failure);
      const wanted = query.trim().toLowerCase();
      return ok(
        tracks.filter(({ title, uploader }) =>
          `${title} ${uploader}`.toLowerCase().includes(wanted),
        ),
      );
    },
    track: async (urn) => find(urn),
    async streamUrl(urn) {
      const found = find(urn);
      if (!found.ok) return found;
      if (!found.value.streamable) return fail('notPlayable');
      signature += 1;
      return ok(`https://stream.invalid/${urn}/${signature}.m3u8`);
    },
  };
  return local;
}
