import { type Vocabulary, WORD_END } from '../library/vocabulary.ts';
import { isUnspaced } from '../text/fold.ts';
import { GRADE } from './points.ts';
import type { Term } from './terms.ts';

/** With fewer letters, one typo away from a word's start is a great many words. */
const MIN_UNFINISHED = 4;

/** Numbers are meant as typed, and so are a few characters that are each a syllable or a word. */
export function canHaveTypo({ text, isAlone }: Term): boolean {
  if (!/\p{L}/u.test(text)) return false;
  if (isUnspaced(text)) return text.length >= MIN_UNFINISHED;
  return text.length >= (isAlone ? 3 : 2);
}

/** The words before it narrow the search, so the one being typed is forgiven a letter sooner. */
function mayBeUnfinished({ text, isAlone, isLast }: Term): boolean {
  return text.length >= MIN_UNFINISHED - (isLast && !isAlone ? 1 : 0);
}

/** The grade with which one wrong, missing, extra or swapped letter makes the term a word, or 0. */
export function typoGrade(term: Term, word: string): number {
  const { text } = term;
  let at = 0;
  while (at < text.length && text[at] === word[at]) at++;
  const tail = text.slice(at + 1);
  const spare = word.length - text.length;

  const isMissing = word[at + 1] === text[at] && word.startsWith(tail, at + 2);
  const isSwapped =
    word[at + 1] === text[at] &&
    word[at] === text[at + 1] &&
    word.startsWith(tail.slice(1), at + 2);
  if ((isMissing && spare === 1) || (isSwapped && spare === 0)) {
    return GRADE.slip;
  }
  const isWrong = word.startsWith(tail, at + 1);
  const isExtra = word.startsWith(tail, at);
  if ((isWrong && spare === 0) || (isExtra && spare === -1)) return GRADE.typo;
  const isStart = isMissing || isSwapped || isWrong || isExtra;
  return isStart && mayBeUnfinished(term) ? GRADE.typoStart : 0;
}

/** One typo leaves one half of a term as it was meant, unless it swaps the two letters in the middle. */
function candidates(vocabulary: Vocabulary, term: Term): Set<number> {
  const { length } = term.text;
  const isOpen = mayBeUnfinished(term);
  const half = length >> 1;
  const head = term.text.slice(0, half);
  const tail = term.text.slice(half) + (isOpen ? '' : WORD_END);
  const swapped =
    head.slice(0, -1) + tail.charAt(0) + head.slice(-1) + tail.slice(1);
  const { text } = vocabulary;
  const words = new Set<number>();

  // The typo moves the letters after it by one place at most.
  const last = term.text.charAt(length - 1);
  const typedBefore = term.text.slice(0, -1);
  for (const start of [head, swapped]) {
    const { from, to } = vocabulary.startingWith(start);
    for (let word = from; word < to; word++) {
      const at = vocabulary.start(word);
      const end = at + length - 1;
      if (!isOpen && vocabulary.length(word) > length + 1) continue;
      if (
        text[end] === last ||
        text[end - 1] === last ||
        text[end + 1] === last ||
        text.startsWith(typedBefore, at)
      ) {
        words.add(word);
      }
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
      words.add(vocabulary.wordAt(at));
    }
  }
  return words;
}

/** The words one typo away, each with its grade. */
export function nearWords(
  vocabulary: Vocabulary,
  term: Term,
): Map<number, number> {
  const near = new Map<number, number>();
  for (const word of candidates(vocabulary, term)) {
    const grade = typoGrade(term, vocabulary.spelling(word));
    if (grade !== 0) near.set(word, grade);
  }
  return near;
}
