import { keepAlive } from '@/platform/keep-alive';
import { settle } from '../contracts/until';
import { phone } from '../doubles/app-state';
import { background } from '../doubles/background-actions';
import { sessionDouble } from '../doubles/session';

const hasTask = () => settle().then(() => background.running !== null);

test('a locked guest holds a task until its uploads are done', async () => {
  const guest = sessionDouble('guest');
  const cancel = keepAlive(guest);
  expect(await hasTask()).toBe(false);
  phone.lock();
  expect(await hasTask()).toBe(true);
  guest.finishUploads();
  expect(await hasTask()).toBe(false);
  cancel();
});

test('the task is given back on return, and a new one taken at the next lock', async () => {
  const cancel = keepAlive(sessionDouble('guest'));
  phone.lock();
  phone.unlock();
  expect(await hasTask()).toBe(false);
  phone.lock();
  expect(await hasTask()).toBe(true);
  cancel();
  expect(await hasTask()).toBe(false);
});

test('a locked host holds a task only while it is silent', async () => {
  const host = sessionDouble('host');
  const cancel = keepAlive(host);
  phone.lock();
  expect(await hasTask()).toBe(true);
  host.play({ isPaused: false });
  expect(await hasTask()).toBe(false);
  cancel();
});
