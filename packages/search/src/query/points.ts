import { CLOSES, OPENS } from '../library/names.ts';

/** How well a term matches a word, the worst first. */
export const GRADE = {
  /** Part of a join, which its neighbours make a match or not. */
  piece: 0,
  /** Two typos in a long word. */
  twoTypos: 1,
  typoStart: 2,
  /** A wrong or extra letter. */
  typo: 3,
  /** A swapped or missing letter, which far fewer words are by chance. */
  slip: 4,
  inside: 5,
  start: 6,
  word: 7,
} as const;

/** More than a query of the longest length can earn, so a typo never outranks a true match. */
const TYPO_COST = 1 << 14;

/** What a term earns, by grade. */
export const TERM_POINTS = [
  0,
  16 - 2 * TYPO_COST,
  -TYPO_COST,
  16 - TYPO_COST,
  17 - TYPO_COST,
  -16,
  0,
  16,
];

/** For a row's own name, its artist and its album. Less than one grade is worth. */
const FIELD_POINTS = [8, 4, 0];
/** For a run that is the whole name: enough that any exact name beats any other whole words. */
const EXACT_NAME_POINTS = [40, 34, 9];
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
  return ((isExact ? EXACT_NAME_POINTS : FIELD_POINTS)[field] ?? 0) - RUN_COST;
}

/** The most that a row can earn with these points for its terms: one run, in its own name. */
export function mostPoints(termPoints: number, termCount: number): number {
  const isWholeWords = termPoints >= termCount * (TERM_POINTS[GRADE.word] ?? 0);
  return termPoints + runPoints(0, OPENS | CLOSES, isWholeWords);
}

export function isWhole(grade: number): boolean {
  return (
    grade === GRADE.word ||
    grade === GRADE.typo ||
    grade === GRADE.slip ||
    grade === GRADE.twoTypos
  );
}
