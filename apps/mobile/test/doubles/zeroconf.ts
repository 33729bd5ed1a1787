// The native half of react-native-zeroconf, on a network that exists only in memory.
import { setImmediate } from 'node:timers';
import { DeviceEventEmitter } from 'react-native';

const isIos = process.env.EXPO_OS === 'ios';
const emit = (event, body) =>
  setImmediate(() => DeviceEventEmitter.emit(`RNZeroconf${event}`, body));
const services = new Map();
const own = new Set();

export const mdns = {
  /** The type and, on Android, the implementation that is being browsed. */
  scan: null,
  scanCount: 0,
  services: () => [...services.values()],
  announce(service) {
    const announced = { type: 'groupmusic', ...service };
    services.set(service.name, announced);
    report(announced);
  },
  withdraw(name) {
    services.delete(name);
    if (mdns.scan && mdns.scan.implementation !== 'DNSSD')
      emit('Remove', { name });
  },
  /** iOS withdraws a suspended app's services, and its browser hears no more. */
  suspend() {
    mdns.scan = null;
    if (isIos) for (const name of own) services.delete(name);
  },
  failScan() {
    mdns.scan = null;
    emit('Error', 'Starting service discovery failed');
  },
  reset() {
    services.clear();
    own.clear();
    Object.assign(mdns, { scan: null, scanCount: 0 });
  },
};

function report(service) {
  if (mdns.scan?.type !== service.type) return;
  emit('Found', { name: service.name });
  // Android gives one address, which is often not IPv4.
  const addresses = isIos ? service.addresses : service.addresses?.slice(0, 1);
  emit('Resolved', { ...service, addresses });
}

export const RNZeroconf = {
  scan(type, _protocol, _domain, implementation) {
    mdns.scan = { type, implementation };
    mdns.scanCount += 1;
    for (const service of services.values()) report(service);
  },
  stop() {
    mdns.scan = null;
  },
  registerService(type, _protocol, _domain, name, port, txt) {
    if (Buffer.byteLength(name) > 63) return emit('Error', 'Bad name');
    // Until it is registered, the service cannot be found by name and so cannot be withdrawn.
    setImmediate(() => {
      own.add(name);
      mdns.announce({ type, name, port, txt, addresses: ['fe80::1', txt.ip] });
      emit('ServiceRegistered', { name });
    });
  },
  unregisterService(name) {
    if (own.delete(name)) mdns.withdraw(name);
  },
};
