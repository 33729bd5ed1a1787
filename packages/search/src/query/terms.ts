import { LIMITS } from '@group-music/protocol';
import { fold, isAscii } from '../text/fold.ts';
import { AND, FEATURING, splitWords, symbolsAsLetters } from '../text/words.ts';

/** One word of a query. */
export interface Term {
  /** Folded. */
  readonly text: string;
  /** Whole words that it also stands for. */
  readonly synonyms: readonly string[];
  /** It improves a match, but a row may lack it: the dash of "queen - innuendo". */
  readonly isOptional: boolean;
  readonly isAlone: boolean;
  readonly isLast: boolean;
  /** How many typos it may have. */
  readonly typos: 0 | 1 | 2;
  /** Equal for terms that match the same words. */
  readonly id: string;
}

export interface Query {
  readonly terms: readonly Term[];
  /** The words that were typed with an accent or the like, for `asTyped` text. */
  readonly accented: readonly string[];
}

/** Without case or Unicode form, but with accents. */
export function asTyped(text: string): string {
  return text.normalize('NFC').toLowerCase();
}

function synonymsOf(word: string): readonly string[] {
  const isAnd = AND.includes(word) || 'and'.startsWith(word);
  if (isAnd) return AND;
  return FEATURING.includes(word) ? FEATURING : [];
}

/** Words that people add to a name: "the eagles", "one by metallica". */
const FILLERS = ['the', 'by', ...AND, ...FEATURING];

export function forgiven(term: Term, typos: 1 | 2): Term {
  const id = `${term.id} forgiven ${typos} ${term.isAlone} ${term.isLast}`;
  return { ...term, typos, id };
}

/** The terms with their fillers made optional, unless that would leave nothing to match. */
export function withOptionalFillers(terms: readonly Term[]): readonly Term[] {
  const isFiller = (term: Term) => FILLERS.includes(term.text);
  if (terms.every((term) => term.isOptional || isFiller(term))) return terms;
  return terms.map((term) =>
    isFiller(term) && !term.isOptional
      ? { ...term, isOptional: true, id: `${term.id} filler` }
      : term,
  );
}

export function parseQuery(input: string): Query {
  const typed = input.slice(0, LIMITS.queryLength);
  const words = symbolsAsLetters(fold(typed))
    .split(/[\s\0]+/)
    .filter((chunk) => chunk !== '')
    .flatMap((chunk) => {
      const inside = splitWords(chunk);
      return inside.length > 0
        ? inside.map((text) => ({ text, isMark: text === '+' }))
        : [{ text: chunk, isMark: true }];
    });

  const hasLetters = words.some(({ isMark }) => !isMark);
  const hasPlus = words.some(({ text }) => text === '+');
  const terms = words.map(({ text, isMark }, index): Term => {
    const isAlone = words.length === 1;
    const isLast = index === words.length - 1;
    const synonyms = isAlone ? [] : synonymsOf(text);
    const isOptional = isMark && (hasLetters || (hasPlus && text !== '+'));
    const id = `${text} ${synonyms.length} ${isOptional}`;
    return {
      text,
      synonyms,
      isOptional,
      isAlone,
      isLast,
      typos: 0,
      id,
    };
  });
  const accented = isAscii(typed)
    ? []
    : (asTyped(typed).match(/[\p{L}\p{M}]+/gu) ?? []).filter(
        (word) => fold(word) !== word,
      );
  return { terms, accented };
}
