import { append, packUints, type Uints } from '../collections.ts';
import type { Work } from '../slices.ts';

/** Stands before and after each word in `text`, and sorts below every letter. */
export const WORD_END = '\0';

/** The words `from` up to but not including `to`. */
export interface WordRange {
  readonly from: number;
  readonly to: number;
}

/**
 * A library's distinct words in sorted order, so those with one beginning are neighbours. A word's
 * number is its place. They share one string, which is small and which `indexOf` scans natively.
 */
export class Vocabulary {
  readonly text: string;
  readonly size: number;
  private readonly starts: Uints;

  constructor(sorted: readonly string[], starts: readonly number[]) {
    this.text = ['', ...sorted, ''].join(WORD_END);
    this.size = sorted.length;
    this.starts = packUints(starts, this.text.length);
  }

  start(word: number): number {
    return this.starts[word] ?? 0;
  }

  length(word: number): number {
    return (this.starts[word + 1] ?? 0) - (this.starts[word] ?? 0) - 1;
  }

  spelling(word: number): string {
    return this.text.slice(this.start(word), this.start(word + 1) - 1);
  }

  /** The word that covers an offset in `text`. */
  wordAt(offset: number): number {
    const starts = this.starts;
    let low = 0;
    let high = this.size;
    while (high - low > 1) {
      const middle = (low + high) >> 1;
      if ((starts[middle] ?? 0) <= offset) low = middle;
      else high = middle;
    }
    return low;
  }

  /** The first word from `low` on that does not sort before `prefix`. */
  seek(prefix: string, low = 0, high = this.size): number {
    const { text } = this;
    const starts = this.starts;
    const { length } = prefix;
    while (low < high) {
      const middle = (low + high) >> 1;
      const start = starts[middle] ?? 0;
      if (text.slice(start, start + length) < prefix) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  begins(word: number, prefix: string): boolean {
    return word < this.size && this.text.startsWith(prefix, this.start(word));
  }

  find(spelling: string): number | undefined {
    const word = this.seek(spelling);
    return this.begins(word, spelling + WORD_END) ? word : undefined;
  }

  /** If `prefix` is itself a word, it is the first of the range. */
  startingWith(prefix: string): WordRange {
    const from = this.seek(prefix);
    if (!this.begins(from, prefix)) return { from, to: from };
    return { from, to: this.seek(`${prefix}\uffff`, from) };
  }
}

/** Sorts the words, and tells each one's number by its place in `words`. */
export function* buildVocabulary(
  words: ReadonlyMap<string, number>,
): Work<{ vocabulary: Vocabulary; numbers: Uint32Array }> {
  // One sort of everything would overrun a slice.
  const byInitial = new Map<string, string[]>();
  for (const word of words.keys()) append(byInitial, word.charAt(0), word);

  const sorted: string[] = [];
  const starts = [1];
  const numbers = new Uint32Array(words.size);
  let end = 1;
  for (const initial of [...byInitial.keys()].sort()) {
    yield;
    for (const word of byInitial.get(initial)?.sort() ?? []) {
      numbers[words.get(word) ?? 0] = sorted.length;
      sorted.push(word);
      end += word.length + 1;
      starts.push(end);
    }
  }
  return { vocabulary: new Vocabulary(sorted, starts), numbers };
}
