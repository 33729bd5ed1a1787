/** Where requests go. */
export interface Service {
  readonly apiOrigin: string;
  readonly tokenUrl: string;
  /** What the start of a stream's final address must look like. */
  readonly streamOrigin: RegExp;
}

export const LIVE_SERVICE: Service = {
  apiOrigin: 'https://api.soundcloud.com',
  tokenUrl: 'https://secure.soundcloud.com/oauth/token',
  streamOrigin: /^https:\/\/[a-z\d.-]+\//,
};

const LOOPBACK = /^http:\/\/127\.0\.0\.1:\d{1,5}\//;

/** A test server at `http://127.0.0.1:PORT`, the only place where plain http will do. Null for any other origin. */
export function loopbackService(origin: string): Service | null {
  const root = `${origin}/`;
  if (LOOPBACK.exec(root)?.[0] !== root) return null;
  return {
    apiOrigin: origin,
    tokenUrl: `${origin}/oauth/token`,
    streamOrigin: LOOPBACK,
  };
}

/** Whether a token may go to this address. The slash rules out longer host names, ports and user names. */
export function isOnApi(service: Service, url: string): boolean {
  return url.startsWith(`${service.apiOrigin}/`);
}

// Android's player recognises HLS only by this ending.
const PLAYLIST = /^[^?#]+\.m3u8(?:\?|$)/;

export function isPlaylist(service: Service, url: string): boolean {
  return service.streamOrigin.test(url) && PLAYLIST.test(url);
}
