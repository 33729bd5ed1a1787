import type {
  Result,
  SoundCloudFailure,
  SoundCloudTrack,
} from '@group-music/protocol';

export type SoundCloudResult<Value> = Promise<Result<Value, SoundCloudFailure>>;

/** Every call settles within seconds, and none rejects. */
export interface SoundCloudClient {
  /** At most 50 tracks, best first. */
  search(query: string): SoundCloudResult<SoundCloudTrack[]>;
  track(urn: string): SoundCloudResult<SoundCloudTrack>;
  /** A signed `.m3u8` address that needs no headers and lasts only minutes. Never send or log it. */
  streamUrl(urn: string): SoundCloudResult<string>;
}
