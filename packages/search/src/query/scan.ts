import { CLOSES, FLAG_BITS, OPENS } from '../library/names.ts';
import { POSTING_BITS, type Shelf } from '../library/shelf.ts';
import { MAX_OPENINGS, OPENING } from '../library/standing.ts';
import type { WordRange } from '../library/vocabulary.ts';
import type { Member } from '../merge/member.ts';
import type { Group } from '../types.ts';
import type { BestHits } from './best-hits.ts';
import { rarestWords } from './joins.ts';
import type { TermLookup } from './lookup.ts';
import { isWhole, runPoints, TERM_POINTS } from './points.ts';
import { RowScorer } from './row-scorer.ts';

/** One shelf being searched. */
export interface Scan {
  readonly member: Member;
  readonly group: Group;
  readonly lookups: readonly TermLookup[];
  readonly maxTypos: number;
  readonly hits: BestHits;
  /** By slot: 1 once it is in a total. */
  readonly counted: Uint8Array;
}

const PLACE_MASK = (1 << POSTING_BITS) - 1;

/** What a query of one term earns, by grade and by the low bits of a posting. */
const LONE_TERM_POINTS = TERM_POINTS.map((points, grade) =>
  Array.from({ length: PLACE_MASK + 1 }, (_, place) => {
    const edges = place & (OPENS | CLOSES);
    return points + runPoints(place >> FLAG_BITS, edges, isWhole(grade));
  }),
);

function countPostings(shelf: Shelf, words: readonly WordRange[]): number {
  const starts = shelf.postingStarts;
  let count = 0;
  for (const { from, to } of words) {
    count += (starts[to] ?? 0) - (starts[from] ?? 0);
  }
  return count;
}

function joinWords(shelf: Shelf, { join }: TermLookup): WordRange[] {
  return join ? rarestWords(join, (words) => countPostings(shelf, words)) : [];
}

/** A first letter matches half the catalogue, so one term is scored from its postings alone. */
function scanLoneTerm(scan: Scan, { ranges }: TermLookup): void {
  const { member, group, hits, counted } = scan;
  const { postings, postingStarts, standings } = member.shelves[group];
  const { slots } = member.links[group];
  let { total, floorPoints, floorDetail } = hits;
  for (const { from, to, grade } of ranges) {
    const pointsAt = LONE_TERM_POINTS[grade] ?? [];
    const end = postingStarts[to] ?? 0;
    for (let i = postingStarts[from] ?? 0; i < end; i++) {
      const posting = postings[i] ?? 0;
      const row = posting >> POSTING_BITS;
      const slot = slots[row] ?? 0;
      if (counted[slot] === 0) {
        counted[slot] = 1;
        total++;
      }
      const points = pointsAt[posting & PLACE_MASK] ?? 0;
      if (points < floorPoints) continue;
      const detail = (standings[row] ?? 0) + (posting & OPENS) * OPENING;
      if (points === floorPoints && detail < floorDetail) continue;
      hits.offer(member, row, points, detail);
      floorPoints = hits.floorPoints;
      floorDetail = hits.floorDetail;
    }
  }
  hits.total = total;
}

/** The rows that have one of the words, each once. */
function rowsWith(shelf: Shelf, words: readonly WordRange[]): Set<number> {
  const { postings, postingStarts } = shelf;
  const rows = new Set<number>();
  for (const { from, to } of words) {
    const end = postingStarts[to] ?? 0;
    for (let i = postingStarts[from] ?? 0; i < end; i++) {
      rows.add((postings[i] ?? 0) >> POSTING_BITS);
    }
  }
  return rows;
}

function scoreRows(scan: Scan, rows: Iterable<number>): void {
  const { member, group, lookups, maxTypos, hits, counted } = scan;
  const shelf = member.shelves[group];
  const { slots } = member.links[group];
  const scorer = new RowScorer(member.names, lookups);
  for (const row of rows) {
    if (!scorer.score(shelf, row) || scorer.typos > maxTypos) continue;
    const slot = slots[row] ?? 0;
    if (counted[slot] === 0) hits.total++;
    counted[slot] = 1;
    const openings = Math.min(scorer.openings, MAX_OPENINGS) * OPENING;
    const detail = (shelf.standings[row] ?? 0) + openings;
    hits.offer(member, row, scorer.points, detail);
  }
}

/** Counts the shelf's matches and offers them to `hits`. */
export function scanShelf(scan: Scan): void {
  const shelf = scan.member.shelves[scan.group];
  const [first, second] = scan.lookups;
  if (first && !second) {
    scanLoneTerm(scan, first);
    if (first.join) scoreRows(scan, rowsWith(shelf, joinWords(shelf, first)));
    return;
  }
  // Every match has the rarest term, so only its rows are scored.
  let rarest: WordRange[] = [];
  let fewest = Number.POSITIVE_INFINITY;
  for (const lookup of scan.lookups) {
    if (lookup.term.isOptional) continue;
    if (countPostings(shelf, lookup.ranges) >= fewest) continue;
    const words = [...lookup.ranges, ...joinWords(shelf, lookup)];
    const count = countPostings(shelf, words);
    if (count === 0) return;
    if (count < fewest) {
      rarest = words;
      fewest = count;
    }
  }
  scoreRows(scan, rowsWith(shelf, rarest));
}
