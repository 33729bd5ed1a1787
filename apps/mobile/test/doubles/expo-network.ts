export const NetworkStateType = {
  NONE: 'NONE',
  WIFI: 'WIFI',
  CELLULAR: 'CELLULAR',
};

const HOME_WIFI = {
  type: 'WIFI',
  isInternetReachable: true,
  ip: '192.168.1.20',
};
const listeners = new Set();
/** The default network, which is all that the library sees: never a hotspot, and mobile data before Wi-Fi with no internet. */
let current = HOME_WIFI;

export const network = {
  listeners,
  change(changes) {
    current = { ...current, ...changes };
    for (const listener of listeners) listener(state());
  },
  reset() {
    current = HOME_WIFI;
  },
};

function state() {
  const { type, isInternetReachable } = current;
  return { type, isInternetReachable, isConnected: type !== 'NONE' };
}

export const getNetworkStateAsync = async () => state();
export const getIpAddressAsync = async () => current.ip;

export function addNetworkStateListener(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}
