import type { PlayerItem } from '@group-music/session';
import type { AudioMetadata } from 'expo-audio';

/** Android throws on an address that Java cannot open, such as `content:` or `data:`. */
const LOADABLE_ARTWORK = /^(?:https?|file|blob):/;

export function lockScreenText(item: PlayerItem | null): AudioMetadata {
  if (!item) return { title: 'Group Music', artist: 'Nothing is playing' };
  const { title, artist, album, artworkUri } = item;
  return {
    title,
    artist,
    albumTitle: album,
    ...(artworkUri &&
      LOADABLE_ARTWORK.test(artworkUri) && { artworkUrl: artworkUri }),
  };
}
