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
  const terms = words.map(({ text, isMark }, index) => {
    const isInside = index > 0 && index < words.length - 1;
    return {
      text,
      synonyms: words.length > 1 ? synonymsOf(text) : [],
      isOptional:
        hasLetters && (isMark || (isInside && FEATURING.includes(text))),
    };
  });
  const accented = isAscii(typed)
    ? []
    : (asTyped(typed).match(/[\p{L}\p{M}]+/gu) ?? []).filter(
        (word) => fold(word) !== word,
      );
  return { terms, accented };
}
