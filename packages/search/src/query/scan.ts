import { CLOSES, FLAG_BITS, OPENS } from '../library/names.ts';
import { POSTING_BITS } from '../library/shelf.ts';
import { MAX_OPENINGS, OPENING } from '../library/standing.ts';
import type { Member } from '../merge/member.ts';
import type { Group } from '../types.ts';
import type { BestHits } from './best-hits.ts';
import { type Candidates, rowsWithJoin, rowsWithTerms } from './candidates.ts';
import type { TermLookup } from './lookup.ts';
import {
  GRADE,
  isWhole,
  mostPoints,
  runPoints,
  TERM_POINTS,
} from './points.ts';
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

/** A first letter matches half the catalogue, so one term is scored from its postings alone. */
function scanLoneTerm(scan: Scan, { ranges }: TermLookup): void {
  const { member, group, hits, counted } = scan;
  const { postings, postingStarts, standings } = member.shelves[group];
  const { slots } = member.links[group];
  // An interpreter reads locals faster than a module's variables.
  const shift = POSTING_BITS;
  const mask = PLACE_MASK;
  const opens = OPENS;
  const opening = OPENING;
  let { total, floorPoints, floorDetail } = hits;
  for (const { from, to, grade } of ranges) {
    if (grade === GRADE.piece) continue;
    const pointsAt = LONE_TERM_POINTS[grade] ?? [];
    const end = postingStarts[to] ?? 0;
    for (let i = postingStarts[from] ?? 0; i < end; i++) {
      const posting = postings[i] ?? 0;
      const row = posting >> shift;
      const slot = slots[row] ?? 0;
      if (counted[slot] === 0) {
        counted[slot] = 1;
        total++;
      }
      const points = pointsAt[posting & mask] ?? 0;
      if (points < floorPoints) continue;
      const detail = (standings[row] ?? 0) + (posting & opens) * opening;
      if (points === floorPoints && detail < floorDetail) continue;
      hits.offer(member, row, points, detail);
      floorPoints = hits.floorPoints;
      floorDetail = hits.floorDetail;
    }
  }
  hits.total = total;
}

/** Rows that surely match but cannot make the list are counted without being scored. */
function scoreRows(scan: Scan, { rows, termPoints }: Candidates): void {
  if (rows.length === 0) return;
  const { member, group, lookups, maxTypos, hits, counted } = scan;
  const shelf = member.shelves[group];
  const { slots } = member.links[group];
  const scorer = new RowScorer(member.names, lookups);
  for (let i = 0; i < rows.length; i++) {
    const row = rows[i] ?? 0;
    const standing = shelf.standings[row] ?? 0;
    const mayRank =
      !termPoints ||
      hits.admits(
        mostPoints(termPoints[row] ?? 0, lookups.length),
        standing + OPENING,
      );
    if (mayRank) {
      if (!scorer.score(shelf, row) || scorer.typos > maxTypos) continue;
      const openings = Math.min(scorer.openings, MAX_OPENINGS) * OPENING;
      hits.offer(member, row, scorer.points, standing + openings);
    }
    const slot = slots[row] ?? 0;
    if (counted[slot] === 0) hits.total++;
    counted[slot] = 1;
  }
}

/** Counts the shelf's matches and offers them to `hits`. */
export function scanShelf(scan: Scan): void {
  const shelf = scan.member.shelves[scan.group];
  const [first, second] = scan.lookups;
  if (first && !second) {
    scanLoneTerm(scan, first);
    if (first.join) scoreRows(scan, rowsWithJoin(shelf, first));
  } else {
    scoreRows(scan, rowsWithTerms(shelf, scan.lookups));
  }
}
