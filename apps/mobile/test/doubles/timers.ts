/** Android stops a backgrounded app's JS timers, also those that are already set. Native events still arrive. */
export function stoppableTimers() {
  let held = null;
  for (const name of ['setTimeout', 'setInterval']) {
    const set = globalThis[name];
    globalThis[name] = (task, ms, ...args) => {
      const handle = set(
        () => (held ? held.set(handle, () => task(...args)) : task(...args)),
        ms,
      );
      // A toast that is still showing must not keep Jest waiting.
      return handle.unref();
    };
  }
  for (const name of ['clearTimeout', 'clearInterval']) {
    const clear = globalThis[name];
    globalThis[name] = (handle) => {
      held?.delete(handle);
      clear(handle);
    };
  }
  return {
    stop() {
      held = new Map();
    },
    resume() {
      const due = [...(held?.values() ?? [])];
      held = null;
      for (const task of due) task();
    },
  };
}
