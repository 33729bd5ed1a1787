import type { AudioExtension } from '@group-music/protocol';

export const MEDIA_TYPES: Record<AudioExtension, string> = {
  mp3: 'audio/mpeg',
  m4a: 'audio/mp4',
  aac: 'audio/aac',
  flac: 'audio/flac',
  ogg: 'audio/ogg; codecs=vorbis',
  opus: 'audio/ogg; codecs=opus',
  wav: 'audio/wav',
  aiff: 'audio/aiff',
};
