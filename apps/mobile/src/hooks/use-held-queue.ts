import type { QueueItem } from '@group-music/protocol';
import { useEffect, useRef, useState } from 'react';
import { useSessionStore, useSessionView } from '@/stores/session';
import { inHeldOrder } from './held-order';

/** A second tap within this time finds the same row under the finger. */
const HOLD_AFTER_LIFT_MS = 400;

/** The queue, with its rows standing still while a finger is on them. Spread `touchHandlers` around the list. */
export function useHeldQueue() {
  const live = useSessionView((view) => view.queue);
  const [held, setHeld] = useState<readonly QueueItem[] | null>(null);
  const lift = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(lift.current), []);

  function hold() {
    clearTimeout(lift.current);
    const { queue } = useSessionStore.getState().view;
    setHeld((before) => inHeldOrder(before ?? [], queue));
  }

  function release() {
    clearTimeout(lift.current);
    lift.current = setTimeout(() => setHeld(null), HOLD_AFTER_LIFT_MS);
  }

  return {
    rows: held ? inHeldOrder(held, live) : live,
    // A phone reports touches, and a browser reports its mouse as a pointer.
    touchHandlers: {
      onTouchStart: hold,
      onTouchEnd: release,
      onTouchCancel: release,
      onPointerDown: hold,
      onPointerUp: release,
      onPointerLeave: release,
    },
  };
}
