import type { Track } from '@group-music/protocol';
import type { Catalog, Song } from '@group-music/search';
import { hash } from '@/theme/hash';

const MOST_PICKS = 24;

/** Songs from across each library in turn, or all of a few. The same seed gives the same songs. */
export function pickSongs(
  catalog: Catalog,
  libraries: readonly (readonly Track[])[],
  seed: string,
): Song[] {
  const picks = new Map<string, Song>();
  for (let round = 0; round < MOST_PICKS; round++) {
    for (const tracks of libraries) {
      if (round >= tracks.length || picks.size === MOST_PICKS) continue;
      const stride = Math.max(1, Math.floor(tracks.length / MOST_PICKS));
      const track = tracks[round * stride + (hash(seed + round) % stride)];
      const song = track && catalog.findSong(track);
      if (song) picks.set(song.id, song);
    }
  }
  return [...picks.values()];
}
