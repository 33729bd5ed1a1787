import { attemptAsync, isPeerAddress } from '@group-music/protocol';
import {
  getIpAddressAsync,
  getNetworkStateAsync,
  NetworkStateType,
} from 'expo-network';
import { localNetworkModule } from '../../../modules/local-network';

/** Interfaces that guests can reach, best first: this phone's hotspot, then Wi-Fi or a cable. Never mobile data or a VPN. */
const SHARED_INTERFACES = [
  /^(?:bridge|ap|softap|swlan)/,
  /^(?:wlan|wifi|en|eth)/,
];

async function readHosts(): Promise<string[]> {
  const native = localNetworkModule();
  if (!native) {
    // expo-network sees only the network that carries the internet, so it misses a hotspot.
    const { type } = await getNetworkStateAsync();
    return type === NetworkStateType.WIFI ? [await getIpAddressAsync()] : [];
  }
  const interfaces = Object.entries(await native.interfaceAddresses());
  return SHARED_INTERFACES.flatMap((kind) =>
    interfaces
      .flatMap(([name, host]) => (kind.test(name) ? [host] : []))
      .sort(),
  );
}

/** This phone's IPv4 addresses on the local network, best first. */
export async function ownHosts(): Promise<string[]> {
  const hosts = await attemptAsync(readHosts);
  return hosts.ok ? hosts.value.filter(isPeerAddress) : [];
}
