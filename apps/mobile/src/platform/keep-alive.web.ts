import type { KeepAlive } from './ports';

export const keepAlive: KeepAlive = (session) => {
  const wake = () => session.wake();
  const wakeIfVisible = () => document.hidden || wake();
  document.addEventListener('visibilitychange', wakeIfVisible);
  window.addEventListener('online', wake);
  return () => {
    document.removeEventListener('visibilitychange', wakeIfVisible);
    window.removeEventListener('online', wake);
  };
};
