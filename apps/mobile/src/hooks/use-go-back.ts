import { useRouter } from 'expo-router';
import { useSession } from '@/stores/session';

export function useStartPath() {
  return useSession() ? '/queue' : '/';
}

/** A screen that a link opened has nothing behind it, so Back goes to the start. */
export function useGoBack(): () => void {
  const router = useRouter();
  const start = useStartPath();
  return () => (router.canGoBack() ? router.back() : router.replace(start));
}
