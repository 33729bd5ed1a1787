import { CLOSES, OPENS } from '../library/names.ts';

/** How well a term matches a word, the worst first. 0 is no match. */
export const GRADE = {
  typoStart: 1,
  typo: 2,
  inside: 3,
  start: 4,
  word: 5,
} as const;
export const GRADE_BITS = 3;
export const GRADE_MASK = (1 << GRADE_BITS) - 1;

/** More than a query of the longest length can earn, so a typo never outranks a true match. */
export const TYPO_COST = 1 << 14;

/** What a term earns, by grade. */
export const TERM_POINTS = [0, -TYPO_COST, 16 - TYPO_COST, -16, 0, 16];

/** For a row's own name, its artist and its album. Together less than one grade is worth. */
const FIELD_POINTS = [8, 4, 0];
const EXACT_NAME = 32;
/** More than a run can earn, so that words in their order beat the same words scattered. */
const RUN_COST = 50;
/** For an optional term that a row lacks: no better than its worst match. */
export const MISSING_TERM = -RUN_COST;

/**
 * What a run earns: neighbouring terms that match neighbouring words of one field. `edges` has the
 * `OPENS` of its first word and the `CLOSES` of its last.
 */
export function runPoints(
  field: number,
  edges: number,
  isWholeWords: boolean,
): number {
  const isExact = isWholeWords && edges === (OPENS | CLOSES);
  return (FIELD_POINTS[field] ?? 0) + (isExact ? EXACT_NAME : 0) - RUN_COST;
}

export function isWhole(grade: number): boolean {
  return grade === GRADE.word || grade === GRADE.typo;
}
