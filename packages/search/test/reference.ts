// The matching rules with no index, for rows and queries of plain lower-case words.

/** The title, artist and album. */
export type Fields = string[][];

function spellsFrom(words: string[], start: number, term: string): boolean {
  let joined = words[start];
  for (const word of words.slice(start + 1)) {
    if (joined.length >= term.length) return false;
    joined += word;
    if (joined === term && term.length >= 3) return true;
    if (joined.startsWith(term) && term.length >= 6) return true;
  }
  return false;
}

/** Each stretch of terms that takes in this one, run together. */
function stretches(terms: string[], index: number): string[] {
  return terms
    .slice(0, index + 1)
    .flatMap((_, from) =>
      terms
        .slice(index)
        .map((_term, n) => terms.slice(from, index + n + 1).join('')),
    );
}

export function matches(fields: Fields, terms: string[]): boolean {
  return terms.every((term, index) =>
    fields.some((words) =>
      words.some(
        (word, at) =>
          stretches(terms, index).some((text) => word.startsWith(text)) ||
          spellsFrom(words, at, term),
      ),
    ),
  );
}

/** For one term, the lower the better: exact name, whole word or start, and then the field. */
export function tier(fields: Fields, term: string): number {
  const tiers = fields.map((words, field) => {
    if (words.join(' ') === term) return field;
    if (words.includes(term)) return 3 + field;
    return words.some((word) => word.startsWith(term)) ? 6 + field : 9;
  });
  return Math.min(...tiers);
}

/** Wrong, missing, extra and swapped letters, each counted as one. */
function distance(a: string, b: string): number {
  if (!a || !b) return a.length + b.length;
  if (a[0] === b[0]) return distance(a.slice(1), b.slice(1));
  const isSwap = a[0] === b[1] && a[1] === b[0];
  return (
    1 +
    Math.min(
      distance(a.slice(1), b.slice(1)),
      distance(a.slice(1), b),
      distance(a, b.slice(1)),
      isSwap ? distance(a.slice(2), b.slice(2)) : Number.POSITIVE_INFINITY,
    )
  );
}

/** For one term of four letters or more: it is at most one typo from the word's start. */
export function isNear(word: string, term: string): boolean {
  return [...word].some((_, at) => distance(term, word.slice(0, at + 1)) <= 1);
}

/** For a term that nothing else matches: it is two typos from a long word that starts as it does. */
export function isTwoTyposFrom(word: string, term: string): boolean {
  const isLong = word.length >= 7 && term.length >= 6;
  return (
    isLong && word.startsWith(term.slice(0, 2)) && distance(term, word) <= 2
  );
}

/** The terms are the whole name but for one typo. */
export function isNearName(words: string[], terms: string[]): boolean {
  if (words.length !== terms.length || terms.join('').length < 4) return false;
  const [typo, other] = terms.flatMap((term, at) =>
    term === words[at] ? [] : [[term, words[at]]],
  );
  return (
    !!typo && !other && typo[0].length >= 2 && distance(typo[0], typo[1]) === 1
  );
}
