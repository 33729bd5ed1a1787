import type { Track } from '@group-music/protocol';
import { useDeferredValue, useState } from 'react';
import { useSessionView } from '@/stores/session';

function fold(text: string): string {
  return text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
}

function matching(tracks: readonly Track[], query: string): readonly Track[] {
  const words = fold(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return tracks;
  return tracks.filter(({ title, artist, album }) => {
    const text = fold(`${title} ${artist} ${album}`);
    return words.every((word) => text.includes(word));
  });
}

/** Everyone's songs, narrowed to those that hold every typed word. */
export function useSongFilter() {
  const libraries = useSessionView((view) => view.libraries);
  const [query, setQuery] = useState('');
  const settledQuery = useDeferredValue(query);
  const all = [...libraries.values()].flat();
  return {
    query,
    setQuery,
    songs: matching(all, settledQuery),
    hasSongs: all.length > 0,
  };
}
