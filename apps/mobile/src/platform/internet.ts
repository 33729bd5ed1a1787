import { attemptAsync } from '@group-music/protocol';
import { getNetworkStateAsync } from 'expo-network';

/** Only Android tests the way out. iOS and browsers take a hotspot with no internet for online. */
export async function isKnownOffline(): Promise<boolean> {
  const network = await attemptAsync(getNetworkStateAsync);
  return network.ok && network.value.isInternetReachable === false;
}
