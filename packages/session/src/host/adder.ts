import {
  fail,
  ok,
  type Result,
  SOUNDCLOUD_OWNER,
  SOUNDCLOUD_URN,
  type SoundCloudFailure,
  soundCloudTrack,
  splitTrackId,
  type Track,
} from '@group-music/protocol';
import {
  SOUNDCLOUD_OFFLINE_MESSAGE,
  type SoundCloudClient,
} from '@group-music/soundcloud';
import { outcomeOfAdd } from '../shared/queue-rules.ts';
import { SAY } from '../shared/words.ts';
import type { Queue } from './queue.ts';
import type { Shelf } from './shelf.ts';

/** Null when the action took effect; otherwise why not. */
export type Refusal = string | null;

export interface AdderOptions {
  readonly queue: Queue;
  readonly shelf: Shelf;
  readonly soundCloud: SoundCloudClient;
}

function explain(failure: SoundCloudFailure): string {
  if (failure === 'noKey') return SAY.hostHasNoKey;
  return failure === 'notPlayable'
    ? SAY.notStreamable
    : SOUNDCLOUD_OFFLINE_MESSAGE;
}

export type Adder = ReturnType<typeof createAdder>;

/** Adds by id alone: a track's details come from its library or from SoundCloud, never from the adder. */
export function createAdder({ queue, shelf, soundCloud }: AdderOptions) {
  /** Undefined when the track is new and there is room for it. */
  function settleKnown(trackId: string, adderId: string): Refusal | undefined {
    const outcome = outcomeOfAdd(trackId, queue.playing(), queue.upcoming());
    if (outcome.kind === 'new') return undefined;
    if (outcome.kind === 'refused') return outcome.text;
    queue.vote(outcome.item.id, adderId, 1);
    return null;
  }

  function append(track: Result<Track, string>, adderId: string): Refusal {
    if (track.ok) queue.append(track.value, adderId);
    return track.ok ? null : track.error;
  }

  function fromShelf(trackId: string): Result<Track, string> {
    const track = shelf.find(trackId);
    return track ? ok(track) : fail(SAY.notShared);
  }

  async function fromSoundCloud(urn: string): Promise<Result<Track, string>> {
    const found = SOUNDCLOUD_URN.test(urn)
      ? await soundCloud.track(urn)
      : fail('notPlayable');
    if (!found.ok) return fail(explain(found.error));
    const isPlayable = found.value.streamable && found.value.urn === urn;
    return isPlayable
      ? ok(soundCloudTrack(found.value))
      : fail(SAY.notStreamable);
  }

  /** A promise only when the details must be waited for. */
  return function add(
    trackId: string,
    adderId: string,
    isStillWanted: () => boolean,
  ): Refusal | Promise<Refusal> {
    const settled = settleKnown(trackId, adderId);
    if (settled !== undefined) return settled;

    // The queue may have changed during the wait, so the rules are applied again.
    const finish = (track: Result<Track, string>): Refusal => {
      if (!isStillWanted()) return null;
      const since = settleKnown(trackId, adderId);
      return since === undefined ? append(track, adderId) : since;
    };
    const { owner, key } = splitTrackId(trackId);
    if (owner === SOUNDCLOUD_OWNER) return fromSoundCloud(key).then(finish);
    // People see their own songs before the host has their library.
    if (owner === adderId && shelf.isArriving(owner) && !shelf.find(trackId)) {
      return shelf.settled(owner).then(() => finish(fromShelf(trackId)));
    }
    return append(fromShelf(trackId), adderId);
  };
}
