import { LIMITS } from './limits.ts';

// Controls and line separators steer terminals, and the bidi overrides reverse the text after them.
const BREAKS = /[\p{Cc}\u2028\u2029]+/gu;
const INVISIBLE = /[\p{Cs}\ufeff\u202a-\u202e\u2066-\u2069]/gu;

/** Most text holds none of these, and a plain class is much faster to rule out than the two above. */
const SUSPECT =
  /[^ -~\xa0-\u2027\u202f-\u2065\u206a-\ud7ff\ue000-\ufefe\uff00-\uffff]/;

/** Makes text safe to show and to send: one trimmed line of at most `maxLength` UTF-16 units. */
export function cleanText(
  text: string,
  maxLength: number = LIMITS.tagLength,
): string {
  const safe = SUSPECT.test(text)
    ? text.replace(BREAKS, ' ').replace(INVISIBLE, '')
    : text;
  const line = safe.trim();
  if (line.length <= maxLength) return line;
  // The cut may split a surrogate pair, which the second pass drops.
  return line.slice(0, maxLength).replace(INVISIBLE, '').trimEnd();
}

/** Whether text from a peer holds anything that `cleanText` would have taken out of a line. */
export function hasUnsafeCharacters(text: string): boolean {
  return (
    SUSPECT.test(text) &&
    (text.search(BREAKS) >= 0 || text.search(INVISIBLE) >= 0)
  );
}
