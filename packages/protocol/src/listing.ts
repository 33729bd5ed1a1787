import { array, number, object, string } from 'yup';
import { IPV4 } from './address.ts';
import { PROTOCOL_VERSION } from './limits.ts';
import { idSchema } from './profile.ts';
import { attempt } from './result.ts';
import type { Address } from './socket.ts';

/** Only where a session is. Its name and counts change, and an mDNS record cannot, so they come from the host. */
export interface SessionListing {
  readonly sessionId: string;
  readonly address: Address;
}

/** Published as `_groupmusic._tcp`, which the app's app.json repeats for iOS. */
export const SERVICE_NAME = 'groupmusic';

/** Unspecified, loopback, link-local, multicast and reserved: a record must not send a device to those. */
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
