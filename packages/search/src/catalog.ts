import { type Clock, systemClock } from '@group-music/protocol';
import { createBrowsing } from './merge/browse.ts';
import { Roster } from './merge/roster.ts';
import { createSearch } from './query/search.ts';
import type { Catalog } from './types.ts';

export function createCatalog(clock: Clock = systemClock): Catalog {
  const listeners = new Set<() => void>();
  let version = 0;
  const roster = new Roster(clock, () => {
    forget();
    version++;
    for (const listener of [...listeners]) listener();
  });
  const { search, forget } = createSearch(roster);

  return {
    setLibrary: (ownerId, tracks) => roster.set(ownerId, tracks),
    removeLibrary: (ownerId) => roster.remove(ownerId),
    version: () => version,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    search,
    ...createBrowsing(roster),
  };
}
