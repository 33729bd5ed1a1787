import {
  attemptAsync,
  cleanText,
  fail,
  LIMITS,
  ok,
  SOUNDCLOUD_FAILURES,
  soundCloudTrackSchema,
  systemClock,
} from '@group-music/protocol';
import {
  parseJson,
  SOUNDCLOUD_DEADLINE_MS,
  type SoundCloudResult,
  within,
} from '@group-music/soundcloud';
import { array, boolean, mixed, object, type Schema, string } from 'yup';
import type { SoundCloudAccess } from './ports';

// The desktop gives up first, and knows the cause.
const TIMEOUT_MS = SOUNDCLOUD_DEADLINE_MS + 2_000;
/** How a server answers a page that may not borrow its client, or that has no client to lend. */
const NOT_LENT = [403, 404, 405];

const replySchema = object({
  value: mixed(),
  error: string().oneOf(SOUNDCLOUD_FAILURES),
}).required();
const trackSchema = soundCloudTrackSchema.required();
const tracksSchema = array(trackSchema).required();

async function post<Value>(
  route: string,
  argument: string,
  schema: Schema<Value>,
): SoundCloudResult<Value> {
  const answer = await attemptAsync(async () => {
    const response = await fetch(`/soundcloud/${route}`, {
      method: 'POST',
      body: cleanText(argument, LIMITS.queryLength),
    });
    return { status: response.status, body: parseJson(await response.text()) };
  });
  if (!answer.ok) return fail('offline');
  const { status, body } = answer.value;
  if (NOT_LENT.includes(status)) return fail('noKey');
  if (!replySchema.isValidSync(body, { strict: true })) {
    return fail('serviceError');
  }
  if (body.error) return fail(body.error);
  const value: unknown = body.value;
  const isWhole = schema.isValidSync(value, { strict: true });
  return isWhole ? ok(value) : fail('serviceError');
}

async function call<Value>(
  route: string,
  argument: string,
  schema: Schema<Value>,
): SoundCloudResult<Value> {
  if (!navigator.onLine) return fail('offline');
  return within(systemClock, TIMEOUT_MS, post(route, argument, schema));
}

let hadKey = false;

/** Borrows the client that `apps/desktop` runs, so the key never reaches the page. */
export const soundCloud: SoundCloudAccess = {
  client: {
    search: (query) => call('search', query, tracksSchema),
    track: (urn) => call('track', urn, trackSchema),
    streamUrl: (urn) => call('stream-url', urn, string().required()),
  },
  async hasKey() {
    // The desktop may be in reach with no internet. When it is not, its last word stands.
    const asked = post('has-key', '', boolean().required());
    const answer = await within(systemClock, TIMEOUT_MS, asked);
    if (answer.ok || answer.error === 'noKey') hadKey = answer.ok;
    return hadKey;
  },
  keyStore: null,
};
