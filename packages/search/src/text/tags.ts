import { fold } from './fold.ts';

/** Without its dot, "feat" needs a name after it, which leaves "Little Feat & Friends" whole. */
const FEAT =
  '(?:(?:feat|ft|featuring)[.:]\\s*|(?:feat|ft|featuring)\\s+(?![&/(]|(?:and|with|feat|ft|featuring)\\b))(?=\\S)';
const CREDIT_BREAK = new RegExp(
  `([;；、]|\\s[/／]\\s|[(\\[（]\\s*${FEAT}|,?\\s${FEAT})`,
  'i',
);
/** Far quicker than the full patterns, and most tags fail them. */
const MAY_BREAK_CREDIT = /[;；、/／]|[Ff](?:ea|EA)?[Tt]/;
const MAY_HAVE_NOTE = /[([（【–—-]|[Ff](?:ea|EA)?[Tt]/;
const BRACKET_BREAK = /^[([（]/;
const CLOSING_BRACKET = /^([^([（]*)[)\]）]/;
const TITLE_NOTE = new RegExp(`\\s[([]|[（【]|\\s[-–—]\\s|\\s${FEAT}`, 'i');

const HAS_WORD = /[\p{L}\p{N}]/u;

const VERSION =
  /\b(?:live|(?:re)?mix(?:ed)?|rmx|edit|acoustic|unplugged|demo|instrumental|karaoke|cover|version|dub|rework|bootleg|sped up|slowed|reprise|sessions?|vivo|a ?cappella)\b/;
const ORIGINAL =
  /\b(?:original|album|single|lp|mono|stereo|remaster(?:ed)?) (?:mix|version)\b/g;
const LIVE_ALBUM = /^live$|\blive (?:at|in|from)\b|[([-] ?live\b/;

/** Enough for any real credit, and a bound on what one tag can add to the index. */
const MAX_ARTISTS = 32;

/** Cuts a credit into artist, break, artist and so on. A bare slash, a comma or "&" is no break. */
export function cutCredit(credit: string): string[] {
  if (!MAY_BREAK_CREDIT.test(credit)) return [credit.trim()];
  let inBrackets = false;
  return credit.split(CREDIT_BREAK, MAX_ARTISTS * 2).map((piece, index) => {
    if (index % 2 === 1) inBrackets ||= BRACKET_BREAK.test(piece);
    else if (inBrackets) return piece.replace(CLOSING_BRACKET, '$1').trim();
    return piece.trim();
  });
}

/** Cuts a title into its name and, if it has one, the note after it: "Help!", " - Live". */
export function cutTitle(title: string): string[] {
  const note = MAY_HAVE_NOTE.test(title) ? title.search(TITLE_NOTE) : -1;
  const isWorded = note > 0 && HAS_WORD.test(title.slice(note));
  return isWorded ? [title.slice(0, note), title.slice(note)] : [title];
}

/** True when a title's note tells of a live take, a remix or the like. */
export function isVersionNote(note: string): boolean {
  return VERSION.test(fold(note).replace(ORIGINAL, ''));
}

export function isLiveAlbum(album: string): boolean {
  const name = album.toLowerCase();
  if (name.includes('unplugged')) return true;
  return name.includes('live') && LIVE_ALBUM.test(name);
}
