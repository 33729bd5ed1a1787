// modules/local-network, or its absence.
import { phone } from './app-state';

const isIos = process.env.EXPO_OS === 'ios';
export const WIFI = isIos ? 'en0' : 'wlan0';
export const HOTSPOT = isIos ? 'bridge100' : 'swlan0';
export const CELLULAR = isIos ? 'pdp_ip0' : 'rmnet_data0';

export const localModule = {
  isPresent: true,
  /** unasked, granted or denied. */
  access: 'granted',
  interfaces: {},
  answerDialog(access) {
    localModule.access = access;
    phone.become('active');
  },
  reset() {
    const interfaces = {
      lo: '127.0.0.1',
      [CELLULAR]: '10.64.3.9',
      [WIFI]: '192.168.1.20',
    };
    Object.assign(localModule, {
      isPresent: true,
      access: 'granted',
      interfaces,
    });
  },
};

const native = {
  interfaceAddresses: async () => localModule.interfaces,
  ...(isIos && {
    /** iOS also reports a denial while its dialog is still open. */
    async isBrowsingDenied() {
      if (localModule.access === 'unasked') phone.become('inactive');
      return localModule.access !== 'granted';
    },
  }),
};

export const localNetworkModule = () => (localModule.isPresent ? native : null);
