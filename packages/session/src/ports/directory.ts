import type { Cancel, SessionListing } from '@group-music/protocol';

/** Publishes and finds sessions nearby. Discovery often fails, so nothing here throws. */
export interface SessionDirectory {
  /** Replaces this device's listing. */
  publish(listing: SessionListing): void;
  /** Calls back with the whole list, one entry per session, soon and at each change. */
  browse(listener: (listings: readonly SessionListing[]) => void): Cancel;
  /** Withdraws this device's listing. */
  stop(): void;
}
