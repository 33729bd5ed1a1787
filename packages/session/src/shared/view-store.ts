import type { Clock, Payload, Track } from '@group-music/protocol';
import type { PlaybackView, SessionView } from '../session.ts';
import { createEmitter } from './emitter.ts';

/** Network delay moves each reported position a little. A smaller step than this would only make the bar twitch. */
const POSITION_JITTER_MS = 400;

export function positionAt(playback: PlaybackView, now: number): number {
  const elapsed = playback.isPaused
    ? 0
    : Math.max(0, now - playback.measuredAt);
  return playback.positionMs + elapsed;
}

export type ViewStore = ReturnType<typeof createViewStore>;

/** Holds what screens see, and tells them only of real changes. */
export function createViewStore(clock: Clock) {
  const changes = createEmitter();
  const notices = createEmitter<string>();
  let view: SessionView = {
    status: 'joining',
    endMessage: null,
    participants: [],
    nowPlaying: null,
    artworkUri: null,
    playback: {
      positionMs: 0,
      measuredAt: clock.now(),
      isPaused: false,
      problem: null,
    },
    queue: [],
    libraries: new Map(),
  };

  function update(change: Partial<SessionView>): void {
    if (view.status === 'ended') return;
    const { queue = view.queue } = change;
    const isSameQueue =
      queue.length === view.queue.length &&
      queue.every((item, index) => item === view.queue[index]);
    const next = {
      ...view,
      ...change,
      queue: isSameQueue ? view.queue : queue,
    };
    const keys = Object.keys(change) as (keyof SessionView)[];
    if (keys.every((key) => next[key] === view[key])) return;
    view = next;
    changes.emit();
  }

  return {
    view: () => view,
    subscribe: changes.listen,
    onNotice: notices.listen,
    notify: notices.emit,
    update,

    setLibrary(ownerId: string, tracks: readonly Track[] | null): void {
      if (!tracks && !view.libraries.has(ownerId)) return;
      const libraries = new Map(view.libraries);
      if (tracks) libraries.set(ownerId, tracks);
      else libraries.delete(ownerId);
      update({ libraries });
    },

    playbackOf({
      positionMs,
      isPaused,
      problem,
    }: Payload<'state'>): PlaybackView {
      const { playback } = view;
      const measuredAt = clock.now();
      const isAsExpected =
        isPaused === playback.isPaused &&
        problem === playback.problem &&
        Math.abs(positionMs - positionAt(playback, measuredAt)) <
          POSITION_JITTER_MS;
      return isAsExpected
        ? playback
        : { positionMs, measuredAt, isPaused, problem };
    },
  };
}
