import { Stack } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';
import { useFollowSession } from '@/hooks/use-follow-session';
import { useSession } from '@/stores/session';

/** The session decides which screens exist, so no Back or link can lead out of a live one. */
export function Navigator() {
  const isInSession = useSession() !== null;
  const reducesMotion = useReducedMotion();
  useFollowSession();
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        animation: reducesMotion ? 'none' : 'default',
      }}
    >
      <Stack.Protected guard={!isInSession}>
        <Stack.Screen name="index" />
        <Stack.Screen name="host" />
        <Stack.Screen name="join" />
        <Stack.Screen name="solo-soundcloud" />
      </Stack.Protected>
      <Stack.Protected guard={isInSession}>
        <Stack.Screen name="(session)" />
      </Stack.Protected>
      <Stack.Screen name="music" />
      <Stack.Screen name="favourites" />
      <Stack.Screen name="bookmarks" />
    </Stack>
  );
}
