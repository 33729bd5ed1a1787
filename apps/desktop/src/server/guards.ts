import type { IncomingMessage } from 'node:http';
import { isLocalHostName } from '@group-music/websocket';

function hostName({ headers }: IncomingMessage): string {
  return (headers.host ?? '').replace(/:\d+$/, '').toLowerCase();
}

/** A site can point its own name at this computer (DNS rebinding), but the request still bears that name. */
export function hasLocalHost(request: IncomingMessage): boolean {
  return isLocalHostName(hostName(request));
}

/** Pages cannot forge either header. Browsers leave `Origin` out of a page's reads from its own server. */
export function isFromOwnPage(request: IncomingMessage): boolean {
  const { origin, host, 'sec-fetch-site': site } = request.headers;
  const isSameOrigin =
    origin === undefined ? site === 'same-origin' : origin === `http://${host}`;
  return isSameOrigin && hasLocalHost(request);
}

/** The name counts too, because any neighbour can point a `.local` name at 127.0.0.1. */
export function isFromThisComputer(request: IncomingMessage): boolean {
  return (
    request.socket.remoteAddress === '127.0.0.1' &&
    ['localhost', '127.0.0.1'].includes(hostName(request))
  );
}
