import { useRouter } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useStartPath } from './use-go-back';

/** When a session begins or ends, closes the screens that exist both in and out of one. */
export function useFollowSession(): void {
  const router = useRouter();
  const start = useStartPath();
  const shown = useRef(start);
  useEffect(() => {
    if (shown.current === start) return;
    shown.current = start;
    router.dismissTo(start);
  }, [router, start]);
}
