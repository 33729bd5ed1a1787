import { Platform } from 'react-native';
import { localNetwork } from '@/platform/local-network';
import { settle } from '../contracts/until';
import { localModule } from '../doubles/local-network-module';

const needsNoPermission = Platform.OS === 'android';

test.each(['granted', 'denied'])(
  'knows an earlier answer of %s',
  async (access) => {
    localModule.access = access;
    expect(await localNetwork.isAllowed()).toBe(
      needsNoPermission || access === 'granted',
    );
  },
);

test.each(['granted', 'denied'])(
  'waits for the dialog, answered %s',
  async (access) => {
    localModule.access = 'unasked';
    const isAllowed = localNetwork.isAllowed();
    await settle();
    localModule.answerDialog(access);
    expect(await isAllowed).toBe(needsNoPermission || access === 'granted');
  },
);

test('lets people try in a build without the local module', async () => {
  Object.assign(localModule, { isPresent: false, access: 'denied' });
  expect(await localNetwork.isAllowed()).toBe(true);
});
