import { UNKNOWN_ARTIST } from './tags.ts';

function anyOf(patterns: readonly RegExp[]): RegExp {
  return new RegExp(patterns.map(({ source }) => source).join('|'), 'i');
}

/** Whole folder names only: "The Complete Recordings" and "The Alarms" are music. */
const PRIVATE_FOLDER = anyOf([
  /^(?:ring ?tone|notification|alarm)s?(?: ?(?:sound|tone)s?)?$/,
  /^(?:my|easy|smart|auto|cube)? ?(?:call|phone|phone ?call|voice|sound|audio)? ?record(?:ing|er)s?$/,
  /^(?:my|call|phone|voice|sound|audio) ?rec(?:ord)?s?$/,
  /voice (?:note|memo|message)s?$|^voice ?(?:mail|memo)s?$/,
  /^(?:calls?|sounds|acr ?calls|telegram audio)$/,
  /^(?:通话录音|录音|録音|통화 ?녹음|녹음|grabaciones|aufnahmen|enregistrements|gravações)$/,
]);
/** The names that messengers and recorders give, which follow a file into any folder. */
const PRIVATE_NAME = anyOf([
  /^(?:ptt-\d|aud-\d{8}-wa|whatsapp (?:ptt|audio) \d)/,
  /^call[ _-]?(?:record|\d{6})/,
  /^voice[ _-]?(?:note|memo|message|mail)[ _-]*\d/,
  /^(?:voice|recording)[ _-]*\d[\d _-]{2,}\./,
  /^new recording(?: \d+)?\./,
  /\.(?:amr|3ga|m4r)$/,
]);
const MUSIC_FOLDER =
  /^(?:\/storage\/(?:emulated\/\d+|[^/]+)\/|\/sdcard\/)?music\//i;

/** True for a voice note, a call recording, a ringtone or a notification sound, whatever its tags say. */
export function isPrivateSound(path: string): boolean {
  const folders = path.split('/');
  const name = folders.pop() ?? '';
  return (
    PRIVATE_NAME.test(name) ||
    folders.some((folder) =>
      PRIVATE_FOLDER.test(folder.replace(/[._-]/g, ' ').trim()),
    )
  );
}

/** Whether a file that was found on a phone, and that nobody chose, may be shared. */
export function isPlainlyMusic(path: string, artist: string): boolean {
  const hasArtist = artist !== UNKNOWN_ARTIST && !/^<?unknown>?$/i.test(artist);
  return (hasArtist || MUSIC_FOLDER.test(path)) && !isPrivateSound(path);
}
