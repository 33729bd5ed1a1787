import { DEFAULT_SESSION_PORT } from '@group-music/protocol';
import { Platform } from 'react-native';
import { connect } from '@/platform/connect';
import { listen } from '@/platform/listen';
import { socketsContract } from '../contracts/sockets';
import { settle, until } from '../contracts/until';
import { phone } from '../doubles/app-state';
import { network } from '../doubles/expo-network';
import { HOTSPOT, localModule, WIFI } from '../doubles/local-network-module';
import { tcp } from '../doubles/tcp-sockets';

const reach = ({ port }) => ({
  host: '127.0.0.1',
  port: tcp.loopbackPort(port),
});

socketsContract({ test, expect }, () => ({ listen, connect, reach }));

describe('the listener', () => {
  let listener = null;
  let accepted = [];

  async function open() {
    accepted = [];
    listener = (await listen((socket) => accepted.push(socket))).value;
  }

  async function admitsGuest() {
    const count = accepted.length;
    await until(() =>
      expect(tcp.loopbackPort(listener.addresses()[0].port)).not.toBeNull(),
    );
    connect(reach(listener.addresses()[0]));
    await until(() => expect(accepted).toHaveLength(count + 1));
  }

  const hosts = () => listener.addresses().map(({ host }) => host);

  afterEach(() => {
    listener.close();
    expect([phone.listeners.size, network.listeners.size]).toEqual([0, 0]);
  });

  test('takes the usual port, and sends small frames at once', async () => {
    await open();
    expect(listener.addresses()).toEqual([
      { host: '192.168.1.20', port: DEFAULT_SESSION_PORT },
    ]);
    await admitsGuest();
    expect(tcp.delayedSockets()).toBe(0);
  });

  test('takes another port when that one is in use', async () => {
    tcp.takenPorts.add(DEFAULT_SESSION_PORT);
    await open();
    expect(listener.addresses()[0].port).not.toBe(DEFAULT_SESSION_PORT);
    await admitsGuest();
  });

  test('answers on the same port after a suspension', async () => {
    await open();
    await admitsGuest();
    phone.lock();
    if (Platform.OS === 'ios') tcp.suspend();
    phone.unlock();
    await admitsGuest();
    expect(tcp.listeningPorts()).toEqual([DEFAULT_SESSION_PORT]);
  });

  test('recovers from a failure with guests connected, without a storm of errors', async () => {
    await open();
    await admitsGuest();
    tcp.failListener(DEFAULT_SESSION_PORT);
    await settle();
    await admitsGuest();
    expect(tcp.listeningPorts()).toEqual([DEFAULT_SESSION_PORT]);
    expect(tcp.errorCount).toBeLessThanOrEqual(2);
  });

  test('stays closed when closed while listening again', async () => {
    await open();
    jest.useFakeTimers();
    phone.lock();
    phone.unlock();
    listener.close();
    await settle();
    jest.advanceTimersByTime(10_000);
    await settle();
    expect(tcp.listeningPorts()).toEqual([]);
  });

  test('puts a hotspot first as soon as it is on, and never offers mobile data', async () => {
    jest.useFakeTimers();
    await open();
    const changed = jest.fn();
    listener.subscribe(changed);
    localModule.interfaces[HOTSPOT] = '172.20.10.1';
    await jest.advanceTimersByTimeAsync(10_000);
    expect(hosts()).toEqual(['172.20.10.1', '192.168.1.20']);
    expect(changed).toHaveBeenCalledTimes(1);

    delete localModule.interfaces[HOTSPOT];
    localModule.interfaces[WIFI] = '169.254.7.7';
    network.change({ type: 'CELLULAR' });
    await settle();
    expect(hosts()).toEqual([]);
  });

  test('finds the Wi-Fi address in a build without the local module', async () => {
    localModule.isPresent = false;
    await open();
    expect(hosts()).toEqual(['192.168.1.20']);
    network.change({ type: 'CELLULAR', ip: '10.64.3.9' });
    await settle();
    expect(hosts()).toEqual([]);
  });
});
