import { systemClock } from '@group-music/protocol';
import {
  createApiClient,
  loopbackService,
  type SoundCloudClient,
} from '@group-music/soundcloud';
import { tokenFile } from './token-file.ts';

/** Null without a whole key. Throws on a bad test origin, since carrying on would call the live service. */
export function clientFromEnv(env: NodeJS.ProcessEnv): SoundCloudClient | null {
  const testOrigin = env.SOUNDCLOUD_TEST_ORIGIN;
  const service = testOrigin ? loopbackService(testOrigin) : undefined;
  if (service === null) {
    throw new Error('SOUNDCLOUD_TEST_ORIGIN must be http://127.0.0.1:PORT.');
  }
  const clientId = env.SOUNDCLOUD_CLIENT_ID?.trim();
  const clientSecret = env.SOUNDCLOUD_CLIENT_SECRET?.trim();
  if (!clientId || !clientSecret) return null;

  // A test must not overwrite the tokens of the live service.
  const name = service ? 'soundcloud-test.json' : 'soundcloud.json';
  return createApiClient({
    key: { clientId, clientSecret },
    fetch,
    clock: systemClock,
    store: tokenFile(env, name),
    service,
  });
}
