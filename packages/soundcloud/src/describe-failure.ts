import type { SoundCloudFailure } from '@group-music/protocol';

/** Shown whenever SoundCloud is out of reach, slow or refuses. */
export const SOUNDCLOUD_OFFLINE_MESSAGE =
  'SoundCloud needs internet; local libraries still work.';

const CAUSES: Record<SoundCloudFailure, string> = {
  noKey: 'No SoundCloud key has been set up.',
  keyRefused: 'SoundCloud refused the key. Check its client id and secret.',
  offline: 'SoundCloud could not be reached.',
  slow: 'SoundCloud took too long to answer.',
  rateLimited: 'This key has reached SoundCloud’s limit. Try again later.',
  notPlayable: 'SoundCloud does not offer the whole of this track here.',
  serviceError: 'SoundCloud answered with an error. Try again later.',
};

/** The cause, fit to show under `SOUNDCLOUD_OFFLINE_MESSAGE`. */
export function describeFailure(failure: SoundCloudFailure): string {
  return CAUSES[failure];
}
