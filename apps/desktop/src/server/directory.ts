import { listingSchema, readJson } from '@group-music/desktop-link';
import type { Cancel, SessionListing } from '@group-music/protocol';
import type { WebSocket } from 'ws';
import type { Mdns } from './mdns.ts';

export interface Visitor {
  /** Only a page on this computer may publish. */
  readonly isLocal: boolean;
  /** The address at which it reached this computer. */
  readonly reachedHost: string | undefined;
}

interface Member extends Visitor {
  published?: { listing: SessionListing; withdraw: Cancel | undefined };
  lastSent?: string;
}

/** Tells each linked page of the sessions in this computer's tabs and, given mDNS, of those nearby. */
export function createDirectory(
  mdns: Mdns | null,
): (link: WebSocket, visitor: Visitor) => void {
  const members = new Map<WebSocket, Member>();
  let nearby: SessionListing[] = [];
  let stopBrowsing: Cancel | undefined;

  function listingsFor({ isLocal, reachedHost }: Visitor): SessionListing[] {
    const byId = new Map(nearby.map((listing) => [listing.sessionId, listing]));
    for (const { published } of members.values()) {
      if (!published) continue;
      const { sessionId, address } = published.listing;
      // Of this computer's addresses, another device is sure to reach only the one that it came by.
      const host = isLocal ? address.host : (reachedHost ?? address.host);
      byId.set(sessionId, { sessionId, address: { host, port: address.port } });
    }
    return [...byId.values()];
  }

  function broadcast() {
    for (const [link, member] of members) {
      const text = JSON.stringify(listingsFor(member));
      if (text !== member.lastSent) link.send(text);
      member.lastSent = text;
    }
  }

  return (link, visitor) => {
    const member: Member = { ...visitor };
    members.set(link, member);
    if (members.size === 1) {
      stopBrowsing = mdns?.browse((listings) => {
        nearby = listings;
        broadcast();
      });
    }
    link.on('message', (data) => {
      const listing = readJson(String(data), listingSchema);
      if (!listing || !member.isLocal || member.published) {
        return link.terminate();
      }
      member.published = { listing, withdraw: mdns?.publish(listing) };
      broadcast();
    });
    link.on('close', () => {
      member.published?.withdraw?.();
      members.delete(link);
      if (members.size === 0) {
        stopBrowsing?.();
        nearby = [];
      }
      broadcast();
    });
    broadcast();
  };
}
