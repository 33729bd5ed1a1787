export type Cancel = () => void;

export interface Clock {
  /** Milliseconds since 1970. It jumps when a phone wakes or its time is set. */
  now(): number;
  /** May run late or never: a locked phone stops timers. */
  after(ms: number, task: () => void): Cancel;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  after(ms, task) {
    const handle = setTimeout(task, ms);
    return () => clearTimeout(handle);
  },
};
