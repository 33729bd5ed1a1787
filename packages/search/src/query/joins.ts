import type { Vocabulary, WordRange } from '../library/vocabulary.ts';

/** The ways to spell the rest of a term with whole words of a library. */
export interface Join {
  /** Words that start the rest, each with the ways to go on from there. */
  readonly steps: ReadonlyMap<number, Join>;
  /** The words that finish it. */
  readonly endings: WordRange;
  /** The one of them that it spells in full. */
  readonly whole: number | undefined;
}

const NO_WORDS: WordRange = { from: 0, to: 0 };
/** Two letters are too many pairs of initials. */
const MIN_LENGTH = 3;

/** How a term reads as two or more words, if it does. The last may be `unfinished`. */
export function findJoin(
  vocabulary: Vocabulary,
  term: string,
  unfinished: boolean,
): Join | undefined {
  if (term.length < MIN_LENGTH && !unfinished) return undefined;
  const known = new Map<number, Join | undefined>();

  function joinFrom(offset: number): Join | undefined {
    if (known.has(offset)) return known.get(offset);
    const steps = new Map<number, Join>();
    let endings = NO_WORDS;
    let whole: number | undefined;
    let word = 0;
    for (let end = offset + 1; end <= term.length; end++) {
      const piece = term.slice(offset, end);
      if (!vocabulary.begins(word, piece)) {
        word = vocabulary.seek(piece, word);
        if (!vocabulary.begins(word, piece)) break;
      }
      const isWord = vocabulary.length(word) === piece.length;
      if (end < term.length) {
        const rest = isWord ? joinFrom(end) : undefined;
        if (rest) steps.set(word, rest);
      } else if (offset > 0) {
        if (isWord) whole = word;
        if (unfinished) endings = vocabulary.startingWith(piece);
        else if (isWord) endings = { from: word, to: word + 1 };
      }
    }
    const isPossible = steps.size > 0 || endings !== NO_WORDS;
    const join = isPossible ? { steps, endings, whole } : undefined;
    known.set(offset, join);
    return join;
  }

  return joinFrom(0);
}

/** Words of which a row must have one to hold the join, chosen to be as rare as they can be. */
export function rarestWords(
  join: Join,
  count: (words: readonly WordRange[]) => number,
  known = new Map<Join, WordRange[]>(),
): WordRange[] {
  let words = known.get(join);
  if (!words) {
    const found = new Set([join.endings]);
    for (const [word, rest] of join.steps) {
      const first = [{ from: word, to: word + 1 }];
      const later = rarestWords(rest, count, known);
      for (const range of count(first) < count(later) ? first : later) {
        found.add(range);
      }
    }
    words = [...found];
    known.set(join, words);
  }
  return words;
}
