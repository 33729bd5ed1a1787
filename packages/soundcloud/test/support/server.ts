// A stand-in for SoundCloud on loopback, written from its documentation. It shows that the client
// handles what we expect of the service, not that the service behaves so.
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { createAccounts, TEST_KEY } from './accounts.ts';
import { CATALOGUE } from './catalogue.ts';
import { createCdn } from './cdn.ts';
import { apiError, dropConnection, type Reply } from './reply.ts';
import { answerTracks, type Library } from './tracks.ts';

export { OTHER_KEY, TEST_KEY } from './accounts.ts';
export * from './catalogue.ts';
export * from './reply.ts';

const LIVE_API = 'https://api.soundcloud.com';
const LIVE_AUTH = 'https://secure.soundcloud.com';
const LIVE_CDN = 'https://playback.media-streaming.soundcloud.cloud';
const POSING_AS = 'x-posing-as';

async function listen(answer: (request: IncomingMessage) => Promise<Reply>) {
  const server = createServer((request, response) => {
    answer(request).then(
      (reply) => reply(response),
      () => response.destroy(),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  return {
    origin: `http://127.0.0.1:${port}`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}

export async function startSoundCloudServer() {
  const accounts = createAccounts();
  const cdn = createCdn();
  const library: Library = {
    rows: [...CATALOGUE],
    pageSize: 200,
    formats: ['mp3_128', 'aac_96', 'aac_160'],
  };
  const requests: { url: URL; authorization: string }[] = [];
  const overrides: { path: RegExp; reply: Reply; times: number }[] = [];
  let isOffline = false;

  async function serve(
    request: IncomingMessage,
    usual: (url: URL, body: string, authorization: string) => Reply,
  ): Promise<Reply> {
    const { host, authorization = '', [POSING_AS]: live } = request.headers;
    const url = new URL(`${live ?? `http://${host}`}${request.url}`);
    const body = await text(request);
    requests.push({ url, authorization });
    if (isOffline) return dropConnection;
    const override = overrides.find(
      ({ path, times }) => times > 0 && path.test(url.pathname),
    );
    if (!override) return usual(url, body, authorization);
    override.times -= 1;
    return override.reply;
  }

  const media = await listen((request) => serve(request, cdn.answer));
  const api = await listen((request) =>
    serve(request, (url, body, authorization) => {
      if (url.pathname === '/oauth/token' && request.method === 'POST') {
        return accounts.answer(new URLSearchParams(body), authorization);
      }
      if (!accounts.admits(authorization)) return apiError(401);
      const cdnOrigin = url.origin === LIVE_API ? LIVE_CDN : media.origin;
      return answerTracks(library, url, (name) => cdnOrigin + cdn.sign(name));
    }),
  );
  const standIns = new Map([
    [LIVE_API, api.origin],
    [LIVE_AUTH, api.origin],
    [LIVE_CDN, media.origin],
  ]);
  const strays: string[] = [];
  const stateFolder = await mkdtemp(join(tmpdir(), 'soundcloud-'));

  return {
    /** Points `apps/desktop` here, with a key and a state folder of its own. */
    env: {
      SOUNDCLOUD_CLIENT_ID: TEST_KEY.clientId,
      SOUNDCLOUD_CLIENT_SECRET: TEST_KEY.clientSecret,
      SOUNDCLOUD_TEST_ORIGIN: api.origin,
      XDG_STATE_HOME: stateFolder,
    },
    /** For a client set up for the live service: its hosts lead here, and any other is refused unsent. */
    async fetch(address: string, init: RequestInit = {}): Promise<Response> {
      const { origin, pathname, search } = new URL(address);
      const standIn = standIns.get(origin);
      if (!standIn) {
        strays.push(address);
        throw new TypeError('Not a SoundCloud host');
      }
      const headers = new Headers(init.headers);
      headers.set(POSING_AS, origin);
      // A redirect that was followed would leave loopback.
      const redirect = init.redirect === 'manual' ? 'manual' : 'error';
      return fetch(standIn + pathname + search, { ...init, headers, redirect });
    },
    /** What `fetch` refused. */
    strays,
    library,
    requests,
    counts: accounts.counts,
    revokeAccessTokens: accounts.revokeAccessTokens,
    revokeRefreshTokens: accounts.revokeRefreshTokens,
    /** Every link signed so far answers 403, segments included. */
    expireLinks: cdn.expireLinks,
    /** While offline, every connection is dropped, those for streams too. */
    setOffline(offline: boolean) {
      isOffline = offline;
    },
    /** Answers the next requests whose path matches with this reply. */
    override(path: RegExp, reply: Reply, times = 1) {
      overrides.push({ path, reply, times });
    },
    async close() {
      api.close();
      media.close();
      await rm(stateFolder, { recursive: true, force: true });
    },
  };
}

export type SoundCloudServer = Awaited<
  ReturnType<typeof startSoundCloudServer>
>;
