import { LIMITS } from './limits.ts';

// Controls and line separators steer terminals, and the bidi overrides reverse the text after them.
const BREAKS = /[\p{Cc}\u2028\u2029]+/gu;
const INVISIBLE = /[\p{Cs}\ufeff\u202a-\u202e\u2066-\u2069]/gu;

/** Makes text safe to show and to send: one trimmed line of at most `maxLength` UTF-16 units. */
export function cleanText(
  text: string,
  maxLength: number = LIMITS.tagLength,
): string {
  const line = text.replace(BREAKS, ' ').replace(INVISIBLE, '').trim();
  if (line.length <= maxLength) return line;
  // The cut may split a surrogate pair, which the second pass drops.
  return line.slice(0, maxLength).replace(INVISIBLE, '').trimEnd();
}

/** Whether text from a peer holds anything that `cleanText` would have taken out of a line. */
export function hasUnsafeCharacters(text: string): boolean {
  return text.search(BREAKS) >= 0 || text.search(INVISIBLE) >= 0;
}
