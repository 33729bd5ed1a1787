import { randomBytes } from 'node:crypto';
import {
  type Cancel,
  listingOf,
  SERVICE_NAME,
  type SessionListing,
  txtRecordOf,
} from '@group-music/protocol';
import Bonjour from 'bonjour-service';

const ROUND_MS = 4_000;
/** A phone that walks away says no goodbye, and its records would last for hours. */
const FORGET_AFTER_ROUNDS = 4;
const MAX_SERVICES = 64;

/** Sessions on the local network, in the records that phones publish and read. */
export interface Mdns {
  publish(listing: SessionListing): Cancel;
  browse(listener: (listings: SessionListing[]) => void): Cancel;
  close(): Promise<void>;
}

export function startMdns(warn: (problem: string) => void): Mdns {
  let hasWarned = false;
  function onError({ message }: Error) {
    if (hasWarned) return;
    hasWarned = true;
    warn(`Discovery failed (${message}). Guests can join by address.`);
  }
  const bonjour = new Bonjour({}, onError);
  // The library leaves its socket's errors unheard, so a busy port 5353 would end the process.
  Reflect.get(bonjour, 'server').mdns.on('error', onError);

  return {
    publish(listing) {
      const name = `group-music-${randomBytes(6).toString('hex')}`;
      const service = bonjour.publish({
        name,
        host: `${name}.local`,
        type: SERVICE_NAME,
        port: listing.address.port,
        txt: txtRecordOf(listing),
        disableIPv6: true,
        probe: false,
      });
      return () => service.stop();
    },

    browse(listener) {
      const heard = new Map<string, { listing: SessionListing; age: number }>();
      const report = () =>
        listener([...heard.values()].map(({ listing }) => listing));

      function hear(service: Bonjour.Service) {
        const listing = listingOf(service);
        const hasRoom = heard.has(service.fqdn) || heard.size < MAX_SERVICES;
        if (listing && hasRoom) heard.set(service.fqdn, { listing, age: 0 });
        report();
      }

      // A browser reports each service once, so each round asks with a new one.
      const ask = () =>
        bonjour.find({ type: SERVICE_NAME }, hear).on('down', ({ fqdn }) => {
          heard.delete(fqdn);
          report();
        });
      let browser = ask();
      const rounds = setInterval(() => {
        for (const [fqdn, entry] of heard) {
          if (++entry.age > FORGET_AFTER_ROUNDS) heard.delete(fqdn);
        }
        report();
        browser.stop();
        browser = ask();
      }, ROUND_MS);
      return () => {
        clearInterval(rounds);
        browser.stop();
      };
    },

    close: () =>
      new Promise((resolve) => {
        bonjour.unpublishAll(() => bonjour.destroy(resolve));
      }),
  };
}
