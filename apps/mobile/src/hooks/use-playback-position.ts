import { positionAt } from '@group-music/session';
import { useEffect, useState } from 'react';
import { useSessionView } from '@/stores/session';

const TICK_MS = 250;

/** The playing song's position, moved on by this device's clock. Only the caller re-renders at a tick. */
export function usePlaybackPosition(): number {
  const playback = useSessionView((view) => view.playback);
  const { isPaused } = playback;
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    if (isPaused) return;
    const timer = setInterval(() => setNow(Date.now()), TICK_MS);
    return () => clearInterval(timer);
  }, [isPaused]);

  return positionAt(playback, now);
}
