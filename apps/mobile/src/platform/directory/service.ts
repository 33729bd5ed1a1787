import { attempt, idSchema, PROTOCOL_VERSION } from '@group-music/protocol';
import type { SessionListing } from '@group-music/session';
import { array, number, object, string } from 'yup';

/** Published as `_groupmusic._tcp`, which app.json repeats for iOS. */
export const SERVICE_NAME = 'groupmusic';

const OCTET = '(?:25[0-5]|2[0-4]\\d|1\\d\\d|[1-9]?\\d)';
const IPV4 = new RegExp(`^${OCTET}(?:\\.${OCTET}){3}$`);
/** Unspecified, loopback, link-local, multicast and reserved. */
const NEVER_A_PEER = /^(?:0|127|169\.254|22[4-9]|2[3-5]\d)\./;

export function isPeerAddress(host: string): boolean {
  return IPV4.test(host) && !NEVER_A_PEER.test(host);
}

const serviceSchema = object({
  port: number().required().integer().min(1).max(65_535),
  addresses: array(string().defined()),
  txt: object({ id: idSchema, ip: string() }).required(),
});

export function txtRecordOf({ sessionId, address }: SessionListing) {
  return { id: sessionId, v: String(PROTOCOL_VERSION), ip: address.host };
}

/** Null unless it names a session and a usable address. Any version is listed, so that its host can say who must update. */
export function listingOf(resolved: unknown): SessionListing | null {
  const service = attempt(() =>
    serviceSchema.validateSync(resolved, { strict: true }),
  );
  if (!service.ok) return null;
  const { port, addresses = [], txt } = service.value;
  const announced = txt.ip ?? '';
  // A host on two networks announces one address, and Android often resolves only an IPv6 one.
  const candidates = addresses.includes(announced)
    ? [announced, ...addresses]
    : [...addresses, announced];
  const host = candidates.find(isPeerAddress);
  return host ? { sessionId: txt.id, address: { host, port } } : null;
}
