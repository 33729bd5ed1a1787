import type { Vocabulary, WordRange } from '../library/vocabulary.ts';
import { isUnspaced } from '../text/fold.ts';
import { findJoin, type Join } from './joins.ts';
import { GRADE, GRADE_BITS, GRADE_MASK } from './points.ts';
import type { Term } from './terms.ts';
import { canHaveTypo, wordsOneTypoAway } from './typos.ts';

/** "dontst" may be "Don't Stop" being typed, but "them" is not meant for "The Man". */
const MIN_UNFINISHED_JOIN = 6;
/** "r e m" is three terms for one word. A code has room for this many. */
const MAX_SPAN = 15;

interface GradedRange extends WordRange {
  readonly grade: number;
}

/** What one term matches in one library's vocabulary. */
export interface TermLookup {
  readonly term: Term;
  readonly ranges: GradedRange[];
  /** For each word: its grade, and above that, how many of the next terms it takes in too. */
  readonly codes: Uint8Array;
  /** The ways in which the term is several words with the spaces left out. */
  readonly join: Join | undefined;
}

function mark(
  { ranges, codes }: TermLookup,
  { from, to }: WordRange,
  grade: number,
  span = 0,
): void {
  if (from >= to) return;
  ranges.push({ from, to, grade });
  const code = grade | (span << GRADE_BITS);
  if (to - from > 1) codes.fill(code, from, to);
  else if (span > 0 || grade > ((codes[from] ?? 0) & GRADE_MASK)) {
    codes[from] = code;
  }
}

function only(word: number): WordRange {
  return { from: word, to: word + 1 };
}

function markWords(
  lookup: TermLookup,
  vocabulary: Vocabulary,
  text: string,
  { from, to }: WordRange,
  span = 0,
): void {
  const isWord = from < to && vocabulary.length(from) === text.length;
  mark(lookup, { from: isWord ? from + 1 : from, to }, GRADE.start, span);
  if (isWord) mark(lookup, only(from), GRADE.word, span);
}

function markInsides(lookup: TermLookup, vocabulary: Vocabulary): void {
  const { text } = lookup.term;
  const firstUnspaced = vocabulary.start(vocabulary.seek('\u0e01'));
  let at = vocabulary.text.indexOf(text, firstUnspaced);
  while (at !== -1) {
    const word = vocabulary.wordAt(at);
    mark(lookup, only(word), GRADE.inside);
    at = vocabulary.text.indexOf(text, vocabulary.start(word + 1));
  }
}

/** Looks up a term by itself, the weaker grades first, so that the better ones overwrite them. */
function lookUpTerm(
  vocabulary: Vocabulary,
  term: Term,
  termCount: number,
  forgiving: boolean,
): TermLookup {
  const { text } = term;
  const unfinished = forgiving || text.length >= MIN_UNFINISHED_JOIN;
  const lookup: TermLookup = {
    term,
    ranges: [],
    codes: new Uint8Array(vocabulary.size),
    join: findJoin(vocabulary, text, unfinished),
  };
  if (forgiving && canHaveTypo(text, termCount)) {
    for (const [word, like] of wordsOneTypoAway(vocabulary, text)) {
      mark(lookup, only(word), like === 'word' ? GRADE.typo : GRADE.typoStart);
    }
  }
  if (isUnspaced(text)) markInsides(lookup, vocabulary);
  markWords(lookup, vocabulary, text, vocabulary.startingWith(text));
  for (const synonym of term.synonyms) {
    const word = vocabulary.find(synonym);
    const grade = text === 'a' || text === 'an' ? GRADE.start : GRADE.word;
    if (word !== undefined) mark(lookup, only(word), grade);
  }
  return lookup;
}

/** Marks the words that were typed in pieces: "sun flower" for "Sunflower". */
function markSplitWords(vocabulary: Vocabulary, lookups: TermLookup[]): void {
  lookups.forEach((first, index) => {
    let text = first.term.text;
    const pieces = [first];
    for (const next of lookups.slice(index + 1, index + 1 + MAX_SPAN)) {
      text += next.term.text;
      const range = vocabulary.startingWith(text);
      if (range.from === range.to) break;
      pieces.push(next);
      pieces.forEach((piece, i) => {
        const span = i === 0 ? pieces.length - 1 : 0;
        markWords(piece, vocabulary, text, range, span);
      });
    }
  });
}

export function lookUp(
  vocabulary: Vocabulary,
  terms: readonly Term[],
  forgiving: boolean,
): TermLookup[] {
  const lookups = terms.map((term) =>
    lookUpTerm(vocabulary, term, terms.length, forgiving),
  );
  markSplitWords(vocabulary, lookups);
  return lookups;
}
