import { FLAG_BITS } from '../library/names.ts';
import { GROUPS, type Member, type Place, trackAt } from '../merge/member.ts';
import { isAscii } from '../text/fold.ts';
import type { Group } from '../types.ts';
import { BestHits, type Hit } from './best-hits.ts';
import { GRADE_MASK, lookUp } from './lookup.ts';
import { GRADE } from './points.ts';
import { scanShelf } from './scan.ts';
import {
  asTyped,
  forgiven,
  type Query,
  type Term,
  withOptionalFillers,
} from './terms.ts';
import { canHaveTypo } from './typos.ts';

const LETTERS_PER_TYPO = 5;
const FEW_MATCHES = 10;

export interface Scope {
  readonly members: readonly Member[];
  /** Of the whole catalogue: a slot may lie in a library outside the filter. */
  readonly slotCount: number;
  /** The most hits to keep in each group, at least 1. */
  readonly limit: number;
}

export interface Matches {
  readonly best: Readonly<Record<Group, readonly Hit[]>>;
  readonly totals: Readonly<Record<Group, number>>;
  /** The query's terms as they were finally read. */
  readonly terms: readonly Term[];
  readonly isApproximate: boolean;
}

function textAt(group: Group, place: Place): string {
  const { member, row } = place;
  if (group === 'artists') return member.artistNames[row] ?? '';
  if (group === 'albums') {
    return `${member.albumNames[row]} ${member.albumCredits[row]}`;
  }
  const { title, artist, album } = trackAt(place);
  return `${title} ${artist} ${album}`;
}

function accentCheck(group: Group, accented: readonly string[]) {
  if (accented.length === 0) return undefined;
  return (place: Place) => {
    const text = textAt(group, place);
    if (isAscii(text)) return false;
    const typed = asTyped(text);
    return accented.every((word) => typed.includes(word));
  };
}

function byGroup<T>(valueFor: (group: Group) => T): Record<Group, T> {
  return {
    tracks: valueFor('tracks'),
    artists: valueFor('artists'),
    albums: valueFor('albums'),
  };
}

/** One pass over the libraries. It also tells which terms no library has a word for. */
function pass(
  { members, slotCount, limit }: Scope,
  { terms, accented }: Query,
) {
  const found = byGroup(
    (group) => new BestHits(group, limit, accentCheck(group, accented)),
  );
  const letters = terms.reduce((sum, { text }) => sum + text.length, 0);
  const maxTypos = Math.max(1, Math.floor(letters / LETTERS_PER_TYPO));
  const counted = new Uint8Array(slotCount);
  let unknown = terms;
  for (const member of members) {
    const lookups = lookUp(member, terms);
    if (unknown.length > 0) {
      unknown = unknown.filter((term) =>
        lookups[terms.indexOf(term)]?.ranges.every(
          ({ grade }) => grade === GRADE.piece,
        ),
      );
    }
    for (const group of GROUPS) {
      const hits = found[group];
      scanShelf({ member, group, lookups, maxTypos, hits, counted });
    }
  }
  const totals = byGroup((group) => found[group].total);
  const best = byGroup((group) => found[group].best());
  const isEmpty = GROUPS.every((group) => totals[group] === 0);
  return { best, totals, terms, unknown, isEmpty };
}

type Pass = ReturnType<typeof pass>;

/**
 * A typo can match a few songs by chance, as "lad the way" finds a Lady who sings "The Way". The
 * sign is that even the best of them has no whole word for a term that the person has finished.
 */
function isCoincidence(
  { best, totals }: Pass,
  terms: readonly Term[],
): boolean {
  const [hit] = best.tracks;
  if (!hit || totals.tracks > FEW_MATCHES) return false;
  const { member, row } = hit;
  const { tokens, starts } = member.names;
  const { names, width } = member.shelves.tracks;
  const words = [...names.subarray(row * width, (row + 1) * width)].flatMap(
    (name) => [...tokens.subarray(starts[name], starts[name + 1])],
  );
  return lookUp(member, terms).some(({ term, codes }) => {
    if (term.isLast || term.isOptional) return false;
    const grades = words.map(
      (token) => (codes[token >> FLAG_BITS] ?? 0) & GRADE_MASK,
    );
    return Math.max(...grades) === GRADE.start;
  });
}

/**
 * Takes the query as typed. While nothing matches, it forgives more: first fillers and a typo in
 * each term that is no word, then a typo in any term.
 */
export function findMatches(scope: Scope, query: Query): Matches {
  const strict = pass(scope, query);
  if (!strict.isEmpty && !isCoincidence(strict, query.terms)) {
    return { ...strict, isApproximate: false };
  }
  const terms = strict.isEmpty ? withOptionalFillers(query.terms) : query.terms;
  const suspects = terms.filter(
    (term) => !term.isOptional && canHaveTypo(term),
  );
  const unknown = suspects.filter((term) => strict.unknown.includes(term));

  let found = strict;
  for (const forgive of [unknown, suspects]) {
    if (found !== strict && !found.isEmpty) break;
    const read = terms.map((term) =>
      forgive.includes(term) ? forgiven(term) : term,
    );
    const isNew = read.some(({ id }, i) => id !== found.terms[i]?.id);
    if (isNew) found = pass(scope, { ...query, terms: read });
  }
  return { ...found, isApproximate: strict.isEmpty && !found.isEmpty };
}
