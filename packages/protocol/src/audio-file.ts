/** The only endings that a cached file may have. */
export const AUDIO_EXTENSIONS = [
  'mp3',
  'm4a',
  'aac',
  'flac',
  'ogg',
  'opus',
  'wav',
  'aiff',
] as const;
export type AudioExtension = (typeof AUDIO_EXTENSIONS)[number];

/** An open song on its owner's device. */
export interface AudioFile {
  /** For this device's own player. It is never sent. */
  readonly uri: string;
  /** From the file's content, whatever its name says. */
  readonly extension: AudioExtension;
  readonly size: number;
  /** Differs whenever the bytes may differ, so a transfer never resumes into another file. At most 64 characters. */
  readonly version: string;
  /** Called once at a time. Rejects when the file has become unreadable. */
  read(offset: number, length: number): Promise<Uint8Array>;
  /** Never throws. `uri` may stop working afterwards. */
  close(): void;
}
