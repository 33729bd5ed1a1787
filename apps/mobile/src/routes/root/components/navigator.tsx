import { Stack } from 'expo-router';

export function Navigator() {
  return <Stack screenOptions={{ headerShown: false }} />;
}
