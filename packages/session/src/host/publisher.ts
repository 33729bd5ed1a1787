import type {
  Clock,
  Payload,
  PersonRow,
  Presence,
  Profile,
} from '@group-music/protocol';
import { createStateReader } from '../shared/state-reader.ts';
import { positionAt, type ViewStore } from '../shared/view-store.ts';
import { acknowledgedSeq } from './guest-run.ts';
import type { NowPlayingCover } from './now-playing-cover.ts';
import type { Playback } from './playback.ts';
import type { Queue } from './queue.ts';
import type { Guest, Roster } from './roster.ts';
import type { Shelf } from './shelf.ts';
import type { Sources } from './sources.ts';
import { createStateWriter } from './state-writer.ts';

export interface PublisherOptions {
  readonly profile: Profile;
  readonly clock: Clock;
  readonly roster: Roster;
  readonly queue: Queue;
  readonly shelf: Shelf;
  readonly sources: Sources;
  readonly playback: Playback;
  readonly cover: NowPlayingCover;
  readonly store: ViewStore;
}

/** Sends `state` to every guest. The host's screen reads that same message, so all screens agree. */
export function createPublisher(options: PublisherOptions): () => void {
  const {
    profile,
    clock,
    roster,
    queue,
    shelf,
    sources,
    playback,
    cover,
    store,
  } = options;
  const writeQueue = createStateWriter(queue, sources.isPreparing);
  const readState = createStateReader();

  function rowOf(
    deviceId: string,
    name: string,
    presence: Presence,
  ): PersonRow {
    const trackCount = shelf.trackCountOf(deviceId);
    return {
      deviceId,
      name,
      presence,
      trackCount,
      revision: shelf.revisionOf(deviceId),
    };
  }

  function listedGuests(): Guest[] {
    const guests = roster.all();
    if (guests.every(({ presence }) => presence !== 'gone')) return guests;
    const named = queue.namedPeople();
    return guests.filter(
      ({ presence, deviceId }) => presence !== 'gone' || named.has(deviceId),
    );
  }

  return () => {
    const guests = listedGuests();
    const { isPaused, problem } = playback.view();
    const payload: Payload<'state'> = {
      ...writeQueue([
        rowOf(profile.deviceId, profile.displayName, 'connected'),
        ...guests.map(({ deviceId, name, presence }) =>
          rowOf(deviceId, name, presence),
        ),
      ]),
      acks: [0, ...guests.map(({ run }) => acknowledgedSeq(run))],
      positionMs: queue.playing()
        ? Math.round(positionAt(playback.view(), clock.now()))
        : 0,
      isPaused,
      problem,
    };
    roster.broadcast({ type: 'state', payload });

    const room = readState(payload);
    if (!room.ok)
      throw new Error(
        `The host wrote a state that it cannot read: ${room.error}`,
      );
    const { participants, nowPlaying } = room.value;
    store.update({
      status: 'open',
      participants,
      nowPlaying,
      queue: room.value.queue,
      artworkUri: cover.uri() ?? nowPlaying?.track.artworkUri ?? null,
      playback: store.playbackOf(payload),
    });
  };
}
