/** Resolves at Ctrl-C or a request to end. Repeats are ignored, as npm passes on a signal that the terminal also sent. */
export function stopSignal(): Promise<void> {
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
      process.on(signal, () => resolve());
    }
  });
}
