import { packUints, type Uints, uints } from '../collections.ts';
import { LIGHT_STEPS, type Work } from '../slices.ts';
import type { Key } from '../text/keys.ts';
import { CLOSES, FLAG_BITS, type Names, OPENS, STOP } from './names.ts';

/** A posting is a row, shifted left past the number of its field and its token's flags. */
export const POSTING_BITS = FLAG_BITS + 2;

/** A library's tracks, artists or albums, one to a row, as they are handed to `buildShelf`. */
export interface Rows {
  /** How many names a row has: its own first, then its artist's, then its album's. */
  readonly width: number;
  readonly names: number[];
  readonly keys: Key[];
  readonly standings: number[];
}

/** Rows that can be found by word and by key. */
export interface Shelf {
  readonly size: number;
  readonly width: number;
  /** `width` name numbers for each row. */
  readonly names: Uints;
  readonly keys: Float64Array;
  /** Breaks ties between equal matches, the highest first. */
  readonly standings: Int32Array;
  /** In word order, so that all the words with one beginning have one stretch of postings. */
  readonly postings: Uints;
  readonly postingStarts: Uints;
  /** A chained hash table over `keys`. Both arrays hold a row plus one, and 0 ends a chain. */
  readonly buckets: Uints;
  readonly chains: Uints;
}

export function countPostings(shelf: Shelf, from: number, to: number): number {
  return (shelf.postingStarts[to] ?? 0) - (shelf.postingStarts[from] ?? 0);
}

function* hashKeys(keys: readonly Key[]) {
  const size = keys.length;
  const buckets = uints(2 ** Math.ceil(Math.log2(size + 1)), size);
  const chains = uints(size, size);
  for (let row = size - 1; row >= 0; row--) {
    const bucket = (keys[row] ?? 0) & (buckets.length - 1);
    chains[row] = buckets[bucket] ?? 0;
    buckets[bucket] = row + 1;
    if (row % LIGHT_STEPS === 0) yield;
  }
  return { buckets, chains };
}

/** A counting sort of every token by word: one pass sizes each word's stretch, and one fills it. */
function* invert(rows: Rows, { vocabulary, tokens, starts }: Names) {
  const { names, width } = rows;
  const cursors = new Uint32Array(vocabulary.size + 1);
  for (let cell = 0; cell < names.length; cell++) {
    const name = names[cell] ?? 0;
    const end = (starts[name + 1] ?? 0) - 1;
    for (let i = starts[name] ?? 0; i < end; i++) {
      const word = (tokens[i] ?? 0) >> FLAG_BITS;
      cursors[word] = (cursors[word] ?? 0) + 1;
    }
    if (cell % LIGHT_STEPS === 0) yield;
  }
  cursors[STOP] = 0;
  let total = 0;
  for (let word = 0; word < cursors.length; word++) {
    const count = cursors[word] ?? 0;
    cursors[word] = total;
    total += count;
  }
  const postingStarts = uints(cursors.length, total);
  postingStarts.set(cursors);

  const postings = uints(total, rows.keys.length << POSTING_BITS);
  for (let cell = 0; cell < names.length; cell++) {
    const name = names[cell] ?? 0;
    const place =
      ((cell / width) << POSTING_BITS) | ((cell % width) << FLAG_BITS);
    const end = (starts[name + 1] ?? 0) - 1;
    for (let i = starts[name] ?? 0; i < end; i++) {
      const token = tokens[i] ?? 0;
      if (token === STOP) continue;
      const at = cursors[token >> FLAG_BITS] ?? 0;
      cursors[token >> FLAG_BITS] = at + 1;
      postings[at] = place | (token & (OPENS | CLOSES));
    }
    if (cell % LIGHT_STEPS === 0) yield;
  }
  return { postings, postingStarts };
}

export function* buildShelf(rows: Rows, names: Names): Work<Shelf> {
  return {
    size: rows.keys.length,
    width: rows.width,
    names: packUints(rows.names, names.starts.length),
    keys: new Float64Array(rows.keys),
    standings: new Int32Array(rows.standings),
    ...(yield* invert(rows, names)),
    ...(yield* hashKeys(rows.keys)),
  };
}
