import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Runs when the person comes back to the app, as from Settings. */
export function useOnForeground(task: () => void): void {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') task();
    });
    return () => subscription.remove();
  }, [task]);
}
