import type { Address } from './socket.ts';

/** A host tries this port first, so that a typed address needs none. */
export const DEFAULT_SESSION_PORT = 8471;

const ADDRESS =
  /^(?:[a-z]+:\/\/)?(?:\[([\da-f:.]+)\]|([a-z\d](?:[a-z\d.-]*[a-z\d])?))(?::(\d{1,5}))?\/?$/;

/** Reads `host` or `host:port` as people type or paste it; null when it is neither. */
export function parseAddress(typed: string): Address | null {
  const match = ADDRESS.exec(typed.normalize('NFKC').trim().toLowerCase());
  const host = match?.[1] ?? match?.[2];
  const port = Number(match?.[3] ?? DEFAULT_SESSION_PORT);
  return host && port >= 1 && port <= 65_535 ? { host, port } : null;
}

export function formatAddress({ host, port }: Address): string {
  return host.includes(':') ? `[${host}]:${port}` : `${host}:${port}`;
}
