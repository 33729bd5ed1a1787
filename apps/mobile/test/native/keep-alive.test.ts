import { keepAlive } from '@/platform/keep-alive';
import { phone } from '../doubles/app-state';
import { awakeTags } from '../doubles/expo-keep-awake';
import { network } from '../doubles/expo-network';
import { sessionDouble } from '../doubles/session';

test('wakes the session on return and on a new network, until cancelled', () => {
  const guest = sessionDouble('guest');
  const cancel = keepAlive(guest);
  phone.become('inactive');
  phone.become('active');
  expect(guest.wake).not.toHaveBeenCalled();
  phone.lock();
  phone.unlock();
  expect(guest.wake).toHaveBeenCalledTimes(1);
  network.change({ type: 'CELLULAR' });
  network.change({ type: 'CELLULAR' });
  expect(guest.wake).toHaveBeenCalledTimes(2);
  expect(awakeTags.size).toBe(0);
  cancel();
  expect([phone.listeners.size, network.listeners.size]).toEqual([0, 0]);
});

test("keeps the host's screen on only while it is idle or paused", () => {
  const host = sessionDouble('host');
  const cancel = keepAlive(host);
  expect(awakeTags.size).toBe(1);
  host.play({ isPaused: false });
  expect(awakeTags.size).toBe(0);
  host.play({ isPaused: true });
  expect(awakeTags.size).toBe(1);
  cancel();
  expect(awakeTags.size).toBe(0);
});
