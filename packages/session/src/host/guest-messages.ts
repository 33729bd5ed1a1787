import {
  fail,
  LIMITS,
  type Message,
  type Payload,
} from '@group-music/protocol';
import type { SoundCloudClient } from '@group-music/soundcloud';
import type { Link } from '../shared/link.ts';
import { SAY } from '../shared/words.ts';
import type { Adder, Refusal } from './adder.ts';
import type { Attendance } from './attendance.ts';
import type { Downloads } from './downloads.ts';
import { recordRefusal } from './guest-run.ts';
import type { Queue } from './queue.ts';
import type { Guest } from './roster.ts';
import type { Shelf } from './shelf.ts';

/** Guests spend the host's SoundCloud quota, so each may have only a few searches under way. */
const SEARCHES_AT_ONCE = 3;

export interface GuestMessagesOptions {
  readonly queue: Queue;
  readonly shelf: Shelf;
  readonly downloads: Downloads;
  readonly attendance: Attendance;
  readonly add: Adder;
  readonly soundCloud: SoundCloudClient;
  onChange(): void;
}

/** What the host does with each message from a known guest. The handler returns the guest's offence, if any. */
export function createGuestMessageHandler(options: GuestMessagesOptions) {
  const { queue, shelf, downloads, attendance, add, soundCloud, onChange } =
    options;
  const searchesUnderWay = new WeakMap<Guest, number>();

  function perform(
    guest: Guest,
    action: Message<'queueAdd' | 'vote'>,
  ): Refusal | Promise<Refusal> {
    if (!guest.mayAct() || guest.run.unfinished.size >= LIMITS.actionBurst)
      return SAY.tooFast;
    if (action.type === 'queueAdd') {
      return add(action.payload.trackId, guest.deviceId, () => !guest.hasLeft);
    }
    const { itemId, vote } = action.payload;
    return queue.vote(itemId, guest.deviceId, vote) ? null : SAY.notQueued;
  }

  function act(guest: Guest, action: Message<'queueAdd' | 'vote'>): void {
    const { run } = guest;
    const { seq } = action;
    if (seq <= run.lastSeq) return;
    run.lastSeq = seq;

    const conclude = (refusal: Refusal) => {
      const hasWaited = run.unfinished.delete(seq);
      // A prompt refusal changes nothing, so a flood of them is never broadcast.
      if (refusal === null || hasWaited) onChange();
      if (refusal === null) return;
      recordRefusal(run, seq, refusal);
      if (guest.run === run)
        guest.link?.send({ type: 'error', payload: { seq, text: refusal } });
    };
    const outcome = perform(guest, action);
    if (outcome instanceof Promise) {
      run.unfinished.add(seq);
      void outcome.then(conclude);
    } else conclude(outcome);
  }

  function share(guest: Guest, { library }: Payload<'share'>): string | null {
    if (library && library.trackCount > LIMITS.libraryTracks)
      return SAY.libraryTooLarge;
    // It will say the same after its next hello, so dropping the connection loses nothing.
    if (!guest.mayAct()) attendance.hangUp(guest);
    else if (library) shelf.expect(guest, library);
    else attendance.stopSharing(guest.deviceId);
    onChange();
    return null;
  }

  async function search(
    guest: Guest,
    link: Link,
    { requestId, query }: Payload<'soundCloudSearch'>,
  ) {
    const count = (step: number) => {
      searchesUnderWay.set(guest, (searchesUnderWay.get(guest) ?? 0) + step);
      return searchesUnderWay.get(guest) ?? 0;
    };
    const isAllowed = count(1) <= SEARCHES_AT_ONCE && guest.mayAct();
    const found = isAllowed
      ? await soundCloud.search(query)
      : fail('rateLimited');
    count(-1);
    const payload = found.ok
      ? { requestId, tracks: found.value, failure: null }
      : { requestId, tracks: [], failure: found.error };
    link.send({ type: 'soundCloudResults', payload });
  }

  return function onGuestMessage(
    guest: Guest,
    link: Link,
    message: Message,
  ): string | null {
    switch (message.type) {
      case 'heartbeat':
        link.send({ type: 'heartbeat', payload: {} });
        return null;
      case 'queueAdd':
      case 'vote':
        act(guest, message);
        return null;
      case 'leave':
        attendance.leave(guest);
        return null;
      case 'share':
        return share(guest, message.payload);
      case 'library': {
        const taken = shelf.receive(guest, message.payload);
        return taken?.ok === false ? SAY.unreadable(taken.error) : null;
      }
      case 'libraryRequest': {
        const payload = shelf.page(message.payload);
        if (payload) link.send({ type: 'library', payload });
        return null;
      }
      case 'fileInfo':
        return downloads.receiveInfo(link, message.payload);
      case 'fileChunk':
        return downloads.receiveChunk(link, message.payload);
      case 'fileError':
        return downloads.receiveError(link, message.payload);
      case 'soundCloudSearch':
        void search(guest, link, message.payload);
        return null;
      default:
        return SAY.notForGuests(message.type);
    }
  };
}
