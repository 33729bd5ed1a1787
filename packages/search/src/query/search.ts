import { namesakesOf } from '../merge/member.ts';
import type { Roster } from '../merge/roster.ts';
import { toAlbum, toArtist, toSongs } from '../merge/views.ts';
import type { Catalog, Group } from '../types.ts';
import { highlight } from './highlight.ts';
import { findMatches, type Matches } from './matches.ts';
import { parseQuery, type Query } from './terms.ts';

/** On equal points an artist leads, since their page holds the songs too. */
const GROUP_PRIORITY: readonly Group[] = ['artists', 'tracks', 'albums'];

/** Longer lists of first letters are asked for too seldom to be worth their memory. */
const MAX_REMEMBERED_ROWS = 100;

/** Every search starts with one, and it matches up to half the catalogue. */
function isFirstLetter({ terms }: Query): boolean {
  return terms.length === 1 && /^[a-z]$/.test(terms[0]?.text ?? '');
}

export function createSearch(roster: Roster) {
  const firstLetters = new Map<string, Matches>();
  /** A space or an apostrophe leaves the terms as they were. */
  let latest: { key: string; matches: Matches } | undefined;

  function match(query: Query, ownerId: string | undefined, limit: number) {
    const words = query.terms.map(({ id }) => id);
    const key = JSON.stringify([words, query.accented, ownerId, limit]);
    if (latest?.key === key) return latest.matches;
    const slotCount = Math.max(0, ...roster.members.map(({ end }) => end));
    const scope = { members: roster.within(ownerId), slotCount, limit };
    const matches = firstLetters.get(key) ?? findMatches(scope, query);
    if (isFirstLetter(query) && limit <= MAX_REMEMBERED_ROWS) {
      firstLetters.set(key, matches);
    }
    latest = { key, matches };
    return matches;
  }

  /** Call when a library changes. */
  function forget(): void {
    firstLetters.clear();
    latest = undefined;
  }

  const search: Catalog['search'] = (input, options = {}) => {
    const { ownerId, limit = Number.POSITIVE_INFINITY } = options;
    // Even with no rows wanted, the best of each group decides their order.
    const { best, totals, terms, isApproximate } = match(
      parseQuery(input),
      ownerId,
      Math.max(1, limit),
    );
    const members = roster.within(ownerId);
    const rows = (group: Group) => best[group].slice(0, Math.max(0, limit));
    const merged = (group: Group) =>
      rows(group).map((hit) => namesakesOf(members, group, hit));
    const topPoints = (group: Group) => best[group][0]?.points ?? 0;
    const groups = GROUP_PRIORITY.filter((group) => totals[group] > 0);
    return {
      tracks: toSongs(roster.members, rows('tracks')),
      artists: merged('artists').map(toArtist),
      albums: merged('albums').map(toAlbum),
      totals,
      groups: groups.sort((a, b) => topPoints(b) - topPoints(a)),
      approximate: isApproximate,
      highlight: (text) => highlight(text, terms),
    };
  };

  return { search, forget };
}
