import { NativeModules } from 'react-native';
import { phone } from '../doubles/app-state';
import { background, RNBackgroundActions } from '../doubles/background-actions';
import { speaker } from '../doubles/expo-audio';
import { disk } from '../doubles/expo-file-system';
import { network } from '../doubles/expo-network';
import { localModule } from '../doubles/local-network-module';
import { TcpSockets, tcp } from '../doubles/tcp-sockets';
import { PhoneWebSocket } from '../doubles/web-socket';
import { mdns, RNZeroconf } from '../doubles/zeroconf';

jest.mock('../../modules/local-network', () =>
  require('../doubles/local-network-module'),
);

Object.assign(NativeModules, { RNBackgroundActions, RNZeroconf, TcpSockets });

globalThis.WebSocket = PhoneWebSocket;

function resetDoubles() {
  for (const double of [
    phone,
    background,
    speaker,
    disk,
    network,
    localModule,
    tcp,
    mdns,
  ]) {
    double.reset();
  }
}

resetDoubles();

afterEach(() => {
  const crashes = [...tcp.crashes, ...background.crashes];
  jest.useRealTimers();
  resetDoubles();
  expect(crashes).toEqual([]);
});
