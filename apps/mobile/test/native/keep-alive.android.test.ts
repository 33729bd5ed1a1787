import { keepAlive } from '@/platform/keep-alive';
import { settle } from '../contracts/until';
import { phone } from '../doubles/app-state';
import { background } from '../doubles/background-actions';
import { sessionDouble } from '../doubles/session';

test.each(['host', 'guest'])(
  'a %s runs the service for the whole session',
  async (role) => {
    const cancel = keepAlive(sessionDouble(role));
    await settle();
    phone.lock();
    expect(background.running.foregroundServiceType).toEqual([
      'connectedDevice',
    ]);
    cancel();
    expect(background.running).toBeNull();
  },
);

test('a session that ends at once stops the service only after it has begun', async () => {
  keepAlive(sessionDouble('guest'))();
  await settle();
  expect(background.running).toBeNull();
  expect(background.crashes).toEqual([]);
});

test("the end of one session does not stop the next one's service", async () => {
  keepAlive(sessionDouble('guest'))();
  const cancel = keepAlive(sessionDouble('host'));
  await settle();
  expect(background.running.taskDesc).toBe('Hosting a session');
  cancel();
});

test('a session that began on a locked phone gets its service on return', async () => {
  phone.lock();
  const guest = sessionDouble('guest');
  const cancel = keepAlive(guest);
  await settle();
  phone.unlock();
  expect(guest.wake).toHaveBeenCalledTimes(1);
  expect(background.running).not.toBeNull();
  cancel();
});
