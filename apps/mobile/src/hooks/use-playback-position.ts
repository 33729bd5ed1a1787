import { useEffect, useState } from 'react';
import { useSessionView } from '@/stores/session';

const TICK_MS = 250;

/** The playing song's position, moved on by this device's clock. Only the caller re-renders at a tick. */
export function usePlaybackPosition(): number {
  const { positionMs, measuredAt, isPaused } = useSessionView(
    (view) => view.playback,
  );
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    if (isPaused) return;
    const timer = setInterval(() => setNow(Date.now()), TICK_MS);
    return () => clearInterval(timer);
  }, [isPaused]);

  return isPaused ? positionMs : positionMs + Math.max(now - measuredAt, 0);
}
