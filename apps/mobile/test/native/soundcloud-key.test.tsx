// The SoundCloud screen on a phone, with the real client and key store over a scripted service.
import { SOUNDCLOUD_OFFLINE_MESSAGE } from '@group-music/soundcloud';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { until } from '../contracts/until';
import { network } from '../doubles/expo-network';
import { stoppableTimers } from '../doubles/timers';

const mockKeychain = new Map();

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-crypto', () => ({
  getRandomBytes: require('node:crypto').randomBytes,
}));
jest.mock('expo-media-library/legacy', () =>
  require('../doubles/expo-media-library'),
);
jest.mock('../../modules/music-library', () =>
  require('../doubles/music-library-module'),
);
jest.mock('expo-secure-store', () => ({
  getItemAsync: async (name) => mockKeychain.get(name) ?? null,
  setItemAsync: async (name, text) => void mockKeychain.set(name, text),
  deleteItemAsync: async (name) => void mockKeychain.delete(name),
}));
jest.mock('expo/fetch', () => ({
  fetch: async (url, { headers }) => {
    const [status, body] = mockService(url, new Headers(headers));
    return new Response(JSON.stringify(body), { status });
  },
}));
jest.dontMock('react-native-reanimated');

function mockService(url, headers) {
  if (url.endsWith('/oauth/token')) {
    return headers.get('authorization') === `Basic ${btoa('my-id:right')}`
      ? [200, { access_token: 'a', refresh_token: 'r', expires_in: 3599 }]
      : [401, { error: 'invalid_client' }];
  }
  if (!url.includes('q=night')) return [404, {}];
  const track = {
    urn: 'soundcloud:tracks:1',
    title: 'Night Drive',
    permalink_url: 'https://soundcloud.com/test-tones/tone-1',
    access: 'playable',
  };
  return [200, { collection: [track] }];
}

// A toast's timer would outlive the test.
stoppableTimers();

const sees = (text) => until(() => screen.getByText(text));
const field = (label) => until(() => screen.getByLabelText(label));
const type = async (label, text) =>
  fireEvent.changeText(await field(label), text);
const press = async (name) =>
  fireEvent.press(await until(() => screen.getByRole('button', { name })));

test('a key is checked, tried, kept out of ordinary storage, used and forgotten', async () => {
  await render(<ExpoRoot context={getMockContext('./src/app')} location="/" />);
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  await type('Display name', 'Ada');
  await press('Continue');
  await press('SoundCloud');
  await sees('No SoundCloud key has been set up.');
  await sees(/Artist Pro/);

  await press('Enter key');
  await press('Save key');
  await sees('Enter the client id.');
  await sees('Enter the client secret.');

  await type('Client id', ' my-id ');
  await press('Close');
  await press('Enter key');
  expect((await field('Client id')).props.value).toBe(' my-id ');
  expect((await field('Client secret')).props.secureTextEntry).toBe(true);

  await type('Client secret', 'wrong');
  await press('Save key');
  await sees(/^SoundCloud refused the key/);
  expect([...mockKeychain]).toEqual([]);

  await type('Client secret', 'right');
  await press('Save key');
  await sees('Search for tracks to preview or bookmark.');
  expect(mockKeychain.get('soundcloud.key')).toContain('"my-id"');
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(stored)).not.toContain('my-id');

  await type('Search SoundCloud', 'night');
  await fireEvent(await field('Search SoundCloud'), 'submitEditing');
  await press('Bookmark: Night Drive');

  network.change({ isInternetReachable: false });
  await sees(SOUNDCLOUD_OFFLINE_MESSAGE);
  await sees('SoundCloud could not be reached.');

  await press('Change key');
  await press('Forget key');
  await sees('Forget the key?');
  await press('Forget key');
  await sees('No SoundCloud key has been set up.');
  expect([...mockKeychain]).toEqual([]);

  await press('Back');
  await press('Bookmarks');
  await sees('Night Drive');
});
