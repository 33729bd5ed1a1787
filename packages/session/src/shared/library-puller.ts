import {
  fail,
  LIMITS,
  libraryPageTable,
  localTrack,
  ok,
  type Payload,
  pageCount,
  type Result,
  type Track,
} from '@group-music/protocol';
import type { Library } from './own-library.ts';

export interface Announcement {
  readonly ownerId: string;
  readonly revision: number;
  readonly trackCount: number;
}

interface Pull extends Announcement {
  readonly byId: Map<string, Track>;
  readonly pages: string[];
  requested: number;
}

export interface PullerOptions {
  /** How many pages to have in flight, when this many are wanted in all. */
  windowFor(backlog: number): number;
  request(page: Payload<'libraryRequest'>): void;
  onWhole(announcement: Announcement, library: Library): void;
}

export type LibraryPuller = ReturnType<typeof createLibraryPuller>;

/**
 * Fetches libraries from one peer, one after another and a few pages at a time.
 * The receiver sets the pace, so a library never floods a socket, and a drop loses no page.
 */
export function createLibraryPuller({
  windowFor,
  request,
  onWhole,
}: PullerOptions) {
  let pulls: Pull[] = [];
  let pagesInFlight = 1;

  function advance(): void {
    const [pull] = pulls;
    if (!pull) return;
    const { ownerId, revision, byId, pages } = pull;
    const total = pageCount(pull.trackCount);
    if (pages.length === total) {
      pulls.shift();
      onWhole(pull, {
        tracks: [...byId.values()],
        find: (trackId) => byId.get(trackId),
        page: (index) => pages[index],
      });
      advance();
      return;
    }
    while (pull.requested < Math.min(total, pages.length + pagesInFlight)) {
      request({ ownerId, revision, page: pull.requested++ });
    }
  }

  const isSame = (a: Announcement, b: Omit<Announcement, 'trackCount'>) =>
    a.ownerId === b.ownerId && a.revision === b.revision;

  return {
    /** Sets the libraries still to fetch. One that is under way carries on. */
    want(wanted: readonly Announcement[]): void {
      const kept = pulls.filter((pull) =>
        wanted.some((each) => isSame(each, pull)),
      );
      const added = wanted
        .filter((each) => !kept.some((pull) => isSame(pull, each)))
        .map(
          (each): Pull => ({
            ...each,
            byId: new Map(),
            pages: [],
            requested: 0,
          }),
        );
      pulls = [...kept, ...added];
      const backlog = pulls.reduce(
        (sum, { trackCount }) => sum + pageCount(trackCount),
        0,
      );
      pagesInFlight = windowFor(backlog);
      advance();
    },

    /** Asks again for what was in flight on a connection that dropped. */
    resume(): void {
      for (const pull of pulls) pull.requested = pull.pages.length;
      advance();
    },

    /** A page that is no longer wanted is no fault: its request may have crossed a change. */
    receive(page: Payload<'library'>): Result<void, string> {
      const [pull] = pulls;
      if (!pull || !isSame(pull, page) || page.page !== pull.pages.length)
        return ok(undefined);

      const entries = libraryPageTable.read(page.tracks);
      if (!entries.ok) return entries;
      const remaining = pull.trackCount - page.page * LIMITS.pageTracks;
      if (entries.value.length !== Math.min(remaining, LIMITS.pageTracks)) {
        return fail('the number of tracks');
      }
      for (const entry of entries.value) {
        const track = localTrack(pull.ownerId, entry);
        pull.byId.set(track.id, track);
      }
      pull.pages.push(page.tracks);
      advance();
      return ok(undefined);
    },
  };
}
