import type { Cancel } from '@group-music/protocol';
import { addNetworkStateListener } from 'expo-network';
import { AppState, type AppStateStatus } from 'react-native';

export function onAppStateChange(
  listener: (state: AppStateStatus) => void,
): Cancel {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Calls back on a return from the background, but not when a system dialog closes. */
export function onForeground(listener: () => void): Cancel {
  let wasAway = AppState.currentState === 'background';
  return onAppStateChange((state) => {
    if (state === 'background') wasAway = true;
    if (state !== 'active' || !wasAway) return;
    wasAway = false;
    listener();
  });
}

export function onNetworkChange(listener: () => void): Cancel {
  // Android repeats the same state whenever the signal's strength changes.
  let last: string | null = null;
  const subscription = addNetworkStateListener((network) => {
    const state = `${network.type} ${network.isInternetReachable}`;
    if (state === last) return;
    last = state;
    listener();
  });
  return () => subscription.remove();
}
