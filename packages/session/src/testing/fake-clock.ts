import type { Clock } from '@group-music/protocol';

export interface DeviceClock extends Clock {
  /** As on a locked phone: time passes, and timers wait until this is false again. */
  timersStopped: boolean;
}

export interface FakeClock extends DeviceClock {
  /** Runs each timer that falls due, in order, and lets promises settle after each. */
  advance(ms: number): Promise<void>;
  /** Another device's clock on the same time line. */
  device(): DeviceClock;
  timerCount(): number;
}

interface Timer {
  readonly at: number;
  readonly task: () => void;
  readonly device: DeviceClock;
}

/** `settle` must wait for every pending promise, which takes a turn of the real event loop. */
export function createFakeClock(settle: () => Promise<unknown>): FakeClock {
  const timers = new Set<Timer>();
  let now = Date.UTC(2027, 0, 1);

  function device(): DeviceClock {
    const clock: DeviceClock = {
      timersStopped: false,
      now: () => now,
      after(ms, task) {
        const timer = { at: now + ms, task, device: clock };
        timers.add(timer);
        return () => timers.delete(timer);
      },
    };
    return clock;
  }

  function nextDue(until: number): Timer | undefined {
    let next: Timer | undefined;
    for (const timer of timers) {
      const isDue = timer.at <= until && !timer.device.timersStopped;
      if (isDue && (!next || timer.at < next.at)) next = timer;
    }
    return next;
  }

  return Object.assign(device(), {
    device,
    timerCount: () => timers.size,
    async advance(ms: number) {
      const until = now + ms;
      await settle();
      for (let timer = nextDue(until); timer; timer = nextDue(until)) {
        timers.delete(timer);
        now = Math.max(now, timer.at);
        timer.task();
        await settle();
      }
      now = until;
    },
  });
}
