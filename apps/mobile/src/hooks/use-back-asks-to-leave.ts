import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { showSessionSheet } from '@/stores/session-sheet';

/** On the session's first screen, Android's Back would close the app with the session still running. */
export function useBackAsksToLeave(): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        showSessionSheet('leave');
        return true;
      },
    );
    return () => subscription.remove();
  }, [isFocused]);
}
