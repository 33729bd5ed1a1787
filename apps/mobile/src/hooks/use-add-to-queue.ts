import type { Track } from '@group-music/protocol';
import { tick } from '@/platform/haptics';
import { useSession, useSessionView } from '@/stores/session';

export function useAddToQueue(track: Track) {
  const session = useSession();
  const isQueued = useSessionView(
    ({ nowPlaying, queue }) =>
      nowPlaying?.track.id === track.id ||
      queue.some((item) => item.track.id === track.id),
  );

  function add() {
    tick();
    session?.add(track);
  }

  return { add, isQueued };
}
