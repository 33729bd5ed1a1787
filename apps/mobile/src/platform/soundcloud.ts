import {
  attempt,
  attemptAsync,
  fail,
  ok,
  type Result,
  systemClock,
} from '@group-music/protocol';
import {
  createApiClient,
  describeFailure,
  parseJson,
  type SoundCloudClient,
  type SoundCloudKey,
  type SoundCloudResult,
  soundCloudKeySchema,
  type TokenStore,
} from '@group-music/soundcloud';
// React Native's own fetch cannot stop at a redirect.
import { fetch } from 'expo/fetch';
import * as SecureStore from 'expo-secure-store';
import type { SoundCloudAccess } from './ports';

const KEY_ITEM = 'soundcloud.key';
const TOKENS_ITEM = 'soundcloud.tokens';

function writeItem(name: string, text: string): Promise<void> {
  // By default iOS hides an item while the phone is locked, which is when a host renews links.
  return SecureStore.setItemAsync(name, text, {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
}

function clientWith(key: SoundCloudKey, store: TokenStore) {
  return createApiClient({ key, fetch, clock: systemClock, store });
}

/** The client of the kept key. Cleared whenever the key changes. */
let current: Promise<SoundCloudClient | null> | null = null;

function currentClient(): Promise<SoundCloudClient | null> {
  if (current) return current;
  const loading: Promise<SoundCloudClient | null> = attemptAsync(() =>
    SecureStore.getItemAsync(KEY_ITEM),
  ).then((text) => {
    if (!text.ok) {
      // The store may be readable at the next call.
      if (current === loading) current = null;
      return null;
    }
    const key = parseJson(text.value ?? '');
    if (!soundCloudKeySchema.required().isValidSync(key, { strict: true })) {
      return null;
    }
    return clientWith(key, {
      read: () => SecureStore.getItemAsync(TOKENS_ITEM),
      async write(tokens) {
        // A refresh that outlives its key must not bring that key's tokens back.
        if (current === loading) await writeItem(TOKENS_ITEM, tokens);
      },
    });
  });
  current = loading;
  return loading;
}

async function withClient<Value>(
  use: (client: SoundCloudClient) => SoundCloudResult<Value>,
): SoundCloudResult<Value> {
  const client = await currentClient();
  return client ? use(client) : fail('noKey');
}

async function save(entered: SoundCloudKey): Promise<Result<void>> {
  const key = attempt(() => soundCloudKeySchema.validateSync(entered));
  // Yup's own error holds the value that it checked.
  if (!key.ok) return fail(new Error(key.error.message));

  let tokens = '';
  const tried = await clientWith(key.value, {
    read: async () => null,
    async write(text) {
      tokens = text;
    },
  }).authorise();
  if (!tried.ok) return fail(new Error(describeFailure(tried.error)));

  const saved = await attemptAsync(() =>
    writeItem(KEY_ITEM, JSON.stringify(key.value)),
  );
  if (!saved.ok) return fail(new Error('The key could not be saved.'));
  current = null;
  // Replaces the old key's tokens and saves a grant. The key works even if this fails.
  await attemptAsync(() => writeItem(TOKENS_ITEM, tokens));
  return ok(undefined);
}

async function forget(): Promise<Result<void>> {
  const removed = await attemptAsync(async () => {
    await SecureStore.deleteItemAsync(KEY_ITEM);
    current = null;
    await SecureStore.deleteItemAsync(TOKENS_ITEM);
  });
  return removed.ok
    ? removed
    : fail(new Error('The key could not be removed.'));
}

export const soundCloud: SoundCloudAccess = {
  client: {
    search: (query) => withClient((client) => client.search(query)),
    track: (urn) => withClient((client) => client.track(urn)),
    streamUrl: (urn) => withClient((client) => client.streamUrl(urn)),
  },
  hasKey: async () => (await currentClient()) !== null,
  keyStore: { save, forget },
};
