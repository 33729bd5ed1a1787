import type { Catalog } from '@group-music/search';
import { useEffect, useState } from 'react';
import type { Entry } from '../entries';
import type { Shelf } from './shelves';

interface Listing {
  readonly shelf: Shelf;
  readonly ownerId: string | undefined;
  readonly entries: readonly Entry[];
}

/**
 * Null until it is sorted. Everyone's artists take a moment, so the page is drawn first.
 * When only a library has changed, the old entries stay until the new are ready.
 */
export function useShelfEntries(
  shelf: Shelf,
  catalog: Catalog,
  ownerId: string | undefined,
): readonly Entry[] | null {
  const [listing, setListing] = useState<Listing | null>(null);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const list = () =>
      setListing({ shelf, ownerId, entries: shelf.entries(catalog, ownerId) });
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(list);
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [shelf, catalog, ownerId]);
  const isCurrent = listing?.shelf === shelf && listing.ownerId === ownerId;
  return isCurrent ? listing.entries : null;
}
