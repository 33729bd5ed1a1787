import { type Vocabulary, WORD_END } from '../library/vocabulary.ts';
import { isUnspaced } from '../text/fold.ts';

/** With fewer letters, one typo away from a word's start is nearly every word. */
const MIN_UNFINISHED = 4;

export type Likeness = 'word' | 'start';

/** Numbers are meant as typed, and so are a few characters that are each a syllable or a word. */
export function canHaveTypo(term: string, termCount: number): boolean {
  if (!/\p{L}/u.test(term)) return false;
  if (isUnspaced(term)) return term.length >= MIN_UNFINISHED;
  return term.length >= (termCount > 1 ? 2 : 3);
}

/** Whether one wrong, missing, extra or swapped letter makes `term` the word, or its start. */
export function likeness(term: string, word: string): Likeness | undefined {
  let same = 0;
  while (same < term.length && term[same] === word[same]) same++;
  const head = term.slice(0, same);
  const tail = term.slice(same + 1);
  const meant = word.charAt(same);
  const mended = [
    head + meant + tail,
    head + meant + term.slice(same),
    head + tail,
    head + tail.charAt(0) + term.charAt(same) + tail.slice(1),
  ];
  if (mended.includes(word)) return 'word';
  if (term.length < MIN_UNFINISHED) return undefined;
  return mended.some((start) => word.startsWith(start)) ? 'start' : undefined;
}

/** One typo leaves one half of a term as it was meant, unless it swaps the two letters in the middle. */
function candidates(vocabulary: Vocabulary, term: string): number[] {
  const half = term.length >> 1;
  const head = term.slice(0, half);
  const isShort = term.length < MIN_UNFINISHED;
  const tail = term.slice(half) + (isShort ? WORD_END : '');
  const swapped =
    head.slice(0, -1) + tail.charAt(0) + head.slice(-1) + tail.slice(1);
  const { text } = vocabulary;
  const words: number[] = [];

  const longest = isShort ? term.length + 1 : Number.POSITIVE_INFINITY;
  for (const start of [head, swapped]) {
    const { from, to } = vocabulary.startingWith(start);
    for (let word = from; word < to; word++) {
      const length = vocabulary.length(word);
      if (length >= term.length - 1 && length <= longest) words.push(word);
    }
  }
  let at = text.indexOf(tail);
  for (; at !== -1; at = text.indexOf(tail, at + 1)) {
    const before = at - half - 1;
    if (
      text[before] === WORD_END ||
      text[before - 1] === WORD_END ||
      text[before + 1] === WORD_END
    ) {
      words.push(vocabulary.wordAt(at));
    }
  }
  return words;
}

export function wordsOneTypoAway(
  vocabulary: Vocabulary,
  term: string,
): Map<number, Likeness> {
  const near = new Map<number, Likeness>();
  for (const word of candidates(vocabulary, term)) {
    const found = likeness(term, vocabulary.spelling(word));
    if (found) near.set(word, found);
  }
  return near;
}
