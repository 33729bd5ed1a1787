import {
  attemptAsync,
  type Result,
  type SoundCloudFailure,
  type SoundCloudTrack,
} from '@group-music/protocol';
import type { SoundCloudKey, SoundCloudResult } from '@group-music/soundcloud';
import { Linking } from 'react-native';
import { create } from 'zustand';
import { isKnownOffline } from '@/platform/internet';
import { soundCloud } from '@/platform/soundcloud';
import { useSessionStore } from './session';
import { toast } from './toasts';

export const KEY_PAGE = 'https://soundcloud.com/you/apps';
/** Asking for a track that does not exist tries the way to SoundCloud, and spends no search. */
const NO_SUCH_TRACK = 'soundcloud:tracks:0';

/** False in a browser, whose key is the desktop's. */
export const CAN_ENTER_KEY = soundCloud.keyStore !== null;

interface KeyState {
  /** Null until it is known. */
  readonly hasKey: boolean | null;
  /** Counts the keys entered and forgotten. */
  readonly changes: number;
}

export const useSoundCloudKey = create<KeyState>(() => ({
  hasKey: null,
  changes: 0,
}));

export async function loadKey(): Promise<boolean> {
  const hasKey = await soundCloud.hasKey();
  useSoundCloudKey.setState({ hasKey });
  return hasKey;
}

/** Saves a key, or with null forgets it. The error's message is fit to show. */
export async function changeKey(
  key: SoundCloudKey | null,
): Promise<Result<void>> {
  const { keyStore } = soundCloud;
  if (!keyStore) throw new Error('This platform keeps no key.');
  const changed = await (key ? keyStore.save(key) : keyStore.forget());
  await loadKey();
  useSoundCloudKey.setState(({ changes }) => ({ changes: changes + 1 }));
  return changed;
}

/** What stands in the way of a search, as far as this device can tell without making one. */
export async function findObstacle(): Promise<SoundCloudFailure | null> {
  const hasKey = await loadKey();
  const isGuest = useSessionStore.getState().session?.role === 'guest';
  if (!hasKey && !isGuest) return 'noKey';
  if (await isKnownOffline()) return 'offline';
  if (!hasKey) return null;
  const answer = await soundCloud.client.track(NO_SUCH_TRACK);
  if (answer.ok) return null;
  const wasReached = ['notPlayable', 'serviceError'].includes(answer.error);
  return wasReached ? null : answer.error;
}

/** A guest with no key or no internet of their own searches through the host. */
export async function searchSoundCloud(
  query: string,
): SoundCloudResult<SoundCloudTrack[]> {
  const own = await soundCloud.client.search(query);
  const { session } = useSessionStore.getState();
  if (own.ok || session?.role !== 'guest') return own;
  if (own.error !== 'noKey' && own.error !== 'offline') return own;
  const relayed = await session.searchSoundCloud(query);
  return relayed.ok || own.error === 'noKey' ? relayed : own;
}

export async function openSoundCloudPage(url: string): Promise<void> {
  const opened = await attemptAsync(() => Linking.openURL(url));
  if (!opened.ok) toast('That SoundCloud page could not be opened.');
}
