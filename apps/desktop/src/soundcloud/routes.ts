import type { IncomingMessage, ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';
import { attemptAsync, fail, ok } from '@group-music/protocol';
import type {
  SoundCloudClient,
  SoundCloudResult,
} from '@group-music/soundcloud';
import { clientFromEnv } from './client-from-env.ts';

const MOST_BODY_BYTES = 1024;

type Route = (
  client: SoundCloudClient,
  argument: string,
) => SoundCloudResult<unknown>;

const ROUTES = new Map<string, Route>([
  ['/soundcloud/has-key', async () => ok(true)],
  ['/soundcloud/search', (client, query) => client.search(query)],
  ['/soundcloud/track', (client, urn) => client.track(urn)],
  ['/soundcloud/stream-url', (client, urn) => client.streamUrl(urn)],
]);

function refusalOf({ method, headers }: IncomingMessage): number | null {
  if (method !== 'POST') return 405;
  if (headers['transfer-encoding']) return 411;
  return Number(headers['content-length']) > MOST_BODY_BYTES ? 413 : null;
}

/**
 * Runs the SoundCloud client for the app's own page, so that the key stays in this process.
 * A POST carries the query or URN as plain text, and is answered with a `Result` as JSON.
 * It checks no origin: mount it behind the own-page guard.
 */
export function createSoundCloudRoutes(
  env: NodeJS.ProcessEnv,
): (request: IncomingMessage, response: ServerResponse) => void {
  const client = clientFromEnv(env);

  async function answer(
    route: Route,
    request: IncomingMessage,
    response: ServerResponse,
  ): Promise<void> {
    const argument = await attemptAsync(() => text(request));
    // The page went away in mid-request.
    if (!argument.ok) return;
    const result = client ? await route(client, argument.value) : fail('noKey');
    response.writeHead(200, {
      'Content-Type': 'application/json',
      'Cache-Control': 'no-store',
    });
    response.end(JSON.stringify(result));
  }

  return (request, response) => {
    const route = ROUTES.get(request.url ?? '');
    const refusal = refusalOf(request);
    if (route && !refusal) void answer(route, request, response);
    else response.writeHead(refusal ?? 404, { Connection: 'close' }).end();
  };
}
