import { useEffect } from 'react';
import { checkLocalNetwork, useLocalNetwork } from '@/stores/local-network';
import { askForMusicAccess } from '@/stores/music';
import { useOnForeground } from './use-on-foreground';

/** Asks for what hosting and joining use, one question at a time. Nothing waits for the answers. */
export function usePermissions(): { isNetworkDenied: boolean } {
  useEffect(() => {
    void askForMusicAccess().then(checkLocalNetwork);
  }, []);
  useOnForeground(checkLocalNetwork);
  return { isNetworkDenied: useLocalNetwork((state) => state.isDenied) };
}
