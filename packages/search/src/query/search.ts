import {
  GROUPS,
  type Member,
  namesakesOf,
  type Place,
  trackAt,
} from '../merge/member.ts';
import type { Roster } from '../merge/roster.ts';
import { toAlbum, toArtist, toSongs } from '../merge/views.ts';
import { isAscii } from '../text/fold.ts';
import type { Catalog, Group } from '../types.ts';
import { BestHits } from './best-hits.ts';
import { highlight } from './highlight.ts';
import { lookUp } from './lookup.ts';
import { scanShelf } from './scan.ts';
import { asTyped, parseQuery, type Query } from './terms.ts';

const LETTERS_PER_TYPO = 5;

/** On equal points an artist leads, since their page holds the songs too. */
const GROUP_PRIORITY: readonly Group[] = ['artists', 'tracks', 'albums'];

function textAt(group: Group, place: Place): string {
  const { member, row } = place;
  if (group === 'artists') return member.artistNames[row] ?? '';
  if (group === 'albums') {
    return `${member.albumNames[row]} ${member.albumCredits[row]}`;
  }
  const { title, artist, album } = trackAt(place);
  return `${title} ${artist} ${album}`;
}

function accentCheck(group: Group, { accented }: Query) {
  if (accented.length === 0) return undefined;
  return (place: Place) => {
    const text = textAt(group, place);
    if (isAscii(text)) return false;
    const typed = asTyped(text);
    return accented.every((word) => typed.includes(word));
  };
}

function findHits(
  members: readonly Member[],
  slotCount: number,
  query: Query,
  limit: number,
  forgiving: boolean,
): Record<Group, BestHits> {
  const hitsOf = (group: Group) =>
    new BestHits(group, limit, accentCheck(group, query));
  const found = {
    tracks: hitsOf('tracks'),
    artists: hitsOf('artists'),
    albums: hitsOf('albums'),
  };
  const letters = query.terms.reduce((sum, { text }) => sum + text.length, 0);
  const maxTypos = Math.max(1, Math.floor(letters / LETTERS_PER_TYPO));
  const counted = new Uint8Array(slotCount);
  for (const member of members) {
    const lookups = lookUp(member.names.vocabulary, query.terms, forgiving);
    for (const group of GROUPS) {
      const hits = found[group];
      scanShelf({ member, group, lookups, maxTypos, hits, counted });
    }
  }
  return found;
}

export function createSearch(roster: Roster): Catalog['search'] {
  return (input, { ownerId, limit = Number.POSITIVE_INFINITY } = {}) => {
    const query = parseQuery(input);
    const members = roster.within(ownerId);
    const slotCount = Math.max(0, ...roster.members.map(({ end }) => end));
    // Even with no rows wanted, the best of each group decides their order.
    const kept = Math.max(1, limit);

    let found = findHits(members, slotCount, query, kept, false);
    const forgiving = GROUPS.every((group) => found[group].total === 0);
    if (forgiving) found = findHits(members, slotCount, query, kept, true);

    const best = {
      tracks: found.tracks.best(),
      artists: found.artists.best(),
      albums: found.albums.best(),
    };
    const rows = (group: Group) => best[group].slice(0, Math.max(0, limit));
    const merged = (group: Group) =>
      rows(group).map((hit) => namesakesOf(members, group, hit));
    const topPoints = (group: Group) => best[group][0]?.points ?? 0;
    const groups = GROUP_PRIORITY.filter((group) => best[group].length > 0);
    return {
      tracks: toSongs(roster.members, rows('tracks')),
      artists: merged('artists').map(toArtist),
      albums: merged('albums').map(toAlbum),
      totals: {
        tracks: found.tracks.total,
        artists: found.artists.total,
        albums: found.albums.total,
      },
      groups: groups.sort((a, b) => topPoints(b) - topPoints(a)),
      approximate: forgiving && groups.length > 0,
      highlight: (text) => highlight(text, query.terms, forgiving),
    };
  };
}
