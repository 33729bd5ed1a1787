import { useRouter } from 'expo-router';

/** A screen that a link opened has nothing behind it, so Back goes to the start. */
export function useGoBack(): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace('/'));
}
