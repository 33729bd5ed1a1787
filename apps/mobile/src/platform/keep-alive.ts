import { attemptAsync, type Cancel } from '@group-music/protocol';
import type { GuestSession, HostSession, Session } from '@group-music/session';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, Platform } from 'react-native';
import { startBackgroundTask } from './keep-alive/background-task';
import {
  onAppStateChange,
  onForeground,
  onNetworkChange,
} from './phone-events';
import type { KeepAlive } from './ports';

const SCREEN_TAG = 'silent-host';

type Hold = () => Cancel;

const isInBackground = () => AppState.currentState === 'background';

function keepScreenOn(): Cancel {
  void attemptAsync(() => activateKeepAwakeAsync(SCREEN_TAG));
  return () => void attemptAsync(() => deactivateKeepAwake(SCREEN_TAG));
}

/** Keeps `hold` for as long as `isNeeded`, which is asked again whenever `subscribe` calls back. */
function holdWhile(
  isNeeded: () => boolean,
  subscribe: (listener: () => void) => Cancel,
  hold: Hold,
): Cancel {
  let release: Cancel | null = null;
  function update(needed: boolean) {
    if (needed) {
      release ??= hold();
    } else {
      release?.();
      release = null;
    }
  }
  update(isNeeded());
  const unsubscribe = subscribe(() => update(isNeeded()));
  return () => {
    unsubscribe();
    update(false);
  };
}

function whileSilent(host: HostSession, hold: Hold): Cancel {
  const isSilent = () =>
    !host.view().nowPlaying || host.view().playback.isPaused;
  return holdWhile(isSilent, (listener) => host.subscribe(listener), hold);
}

function finishUploads(guest: GuestSession): Cancel {
  const stop = startBackgroundTask('Sending your songs');
  void guest.uploadsDone().then(stop);
  return stop;
}

function keepRunning(session: Session): Cancel {
  if (Platform.OS === 'android') {
    const text = session.role === 'host' ? 'Hosting a session' : 'In a session';
    // Android refuses to start the service from the background, so it waits for the app to be seen.
    let wasSeen = false;
    const isDue = () => {
      wasSeen ||= !isInBackground();
      return wasSeen;
    };
    return holdWhile(isDue, onAppStateChange, () => startBackgroundTask(text));
  }
  // iOS lets an app run only while it makes sound, so a host's task bridges the wait for a song.
  return holdWhile(isInBackground, onAppStateChange, () =>
    session.role === 'host'
      ? whileSilent(session, () => startBackgroundTask('Waiting for a song'))
      : finishUploads(session),
  );
}

export const keepAlive: KeepAlive = (session) => {
  const wake = () => session.wake();
  const cancels = [
    keepRunning(session),
    onForeground(wake),
    onNetworkChange(wake),
  ];
  if (session.role === 'host') cancels.push(whileSilent(session, keepScreenOn));
  return () => {
    for (const cancel of cancels) cancel();
  };
};
