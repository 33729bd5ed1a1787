import { attemptAsync, SERVICE_NAME } from '@group-music/protocol';
import { AppState } from 'react-native';
import { localNetworkModule } from '../../modules/local-network';
import { onAppStateChange } from './phone-events';
import type { LocalNetwork } from './ports';

async function probe(): Promise<boolean> {
  const isDenied = await attemptAsync(() =>
    localNetworkModule()?.isBrowsingDenied?.(`_${SERVICE_NAME}._tcp`),
  );
  return !(isDenied.ok && isDenied.value);
}

function dialogClosed(): Promise<void> {
  return new Promise((resolve) => {
    const cancel = onAppStateChange((state) => {
      if (state !== 'active') return;
      cancel();
      resolve();
    });
  });
}

export const localNetwork: LocalNetwork = {
  async isAllowed() {
    const isAllowed = await probe();
    // The app is inactive under the system's dialog, and the probe means nothing until that is answered.
    if (AppState.currentState !== 'inactive') return isAllowed;
    await dialogClosed();
    return probe();
  },
};
