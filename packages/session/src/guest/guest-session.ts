import {
  type Body,
  fail,
  type MessageType,
  type Payload,
  type QueueItem,
  type Track,
} from '@group-music/protocol';
import type { GuestOptions } from '../options.ts';
import type { GuestSession, SessionView } from '../session.ts';
import { outcomeOfAdd } from '../shared/queue-rules.ts';
import { createStateReader, type Room } from '../shared/state-reader.ts';
import { createViewStore } from '../shared/view-store.ts';
import { SAY } from '../shared/words.ts';
import { createHostLine } from './host-line.ts';
import { createGuestLibraries } from './libraries.ts';
import {
  createPendingActions,
  type Guess,
  isPending,
} from './pending-actions.ts';
import { createSoundCloudRelay } from './soundcloud-relay.ts';
import { createUploads } from './uploads.ts';

type Handlers = { [Type in MessageType]?: (payload: Payload<Type>) => void };

/** Joins a session. The view's status says how that goes. */
export function joinSession(options: GuestOptions): GuestSession {
  const { sessionId, profile, clock } = options;
  const selfId = profile.deviceId;
  let room: Room = {
    people: [],
    participants: [],
    nowPlaying: null,
    queued: [],
    queue: [],
  };
  let cover: { itemId: string; uri: string } | null = null;

  const store = createViewStore(clock);
  const readState = createStateReader();
  const send = (body: Body, seq?: number) => line.send(body, seq);
  const actions = createPendingActions(selfId, send);
  const libraries = createGuestLibraries(selfId, store, send);
  const relay = createSoundCloudRelay(send);
  const uploads = createUploads({
    send,
    library: libraries.own,
    isQueued: (trackId) =>
      room.queued.some(({ track }) => track.id === trackId),
  });
  const line = createHostLine(options, {
    onMessage,
    onGiveUp: end,
    onDial() {
      libraries.resume();
      actions.resend();
    },
    onDrop() {
      uploads.stop();
      relay.abandon();
      if (store.view().status === 'open')
        store.update({ status: 'reconnecting' });
    },
  });

  function show(change?: Partial<SessionView>): void {
    const { participants, nowPlaying } = room;
    const artworkUri =
      cover && cover.itemId === nowPlaying?.id
        ? cover.uri
        : nowPlaying?.track.artworkUri;
    store.update({
      participants,
      nowPlaying,
      queue: actions.predict(room),
      artworkUri: artworkUri ?? null,
      ...change,
    });
  }

  function end(endMessage: string | null): void {
    line.close();
    uploads.stop();
    relay.abandon();
    store.update({ status: 'ended', endMessage });
  }

  function onState(state: Payload<'state'>): void {
    const read = readState(state);
    if (!read.ok) {
      end(SAY.unreadable(read.error));
      return;
    }
    room = read.value;
    const selfIndex = room.people.findIndex(
      ({ deviceId }) => deviceId === selfId,
    );
    actions.confirmUpTo(state.acks[selfIndex] ?? 0);
    uploads.review();
    libraries.follow(room.people);
    show({ status: 'open', playback: store.playbackOf(state) });
  }

  function onRefusal(seq: number, text: string): void {
    if (!actions.undo(seq)) return;
    show();
    store.notify(text);
  }

  const handlers: Handlers = {
    state: onState,
    heartbeat() {},
    end: () => end(SAY.sessionEnded),
    error: ({ seq, text }) => (seq === null ? end(text) : onRefusal(seq, text)),
    notice: ({ text }) => store.notify(text),
    artwork({ itemId, jpegBase64 }) {
      cover = { itemId, uri: `data:image/jpeg;base64,${jpegBase64}` };
      show();
    },
    library(page) {
      const taken = libraries.receive(page);
      if (!taken.ok) end(SAY.unreadable(taken.error));
    },
    libraryRequest: libraries.serve,
    fileRequest: uploads.start,
    fileAck: uploads.acknowledge,
    fileCancel: uploads.cancel,
    soundCloudResults: relay.receive,
  };

  function onMessage<Type extends MessageType>({
    type,
    payload,
  }: Body<Type>): void {
    const handle: Handlers[Type] = handlers[type];
    if (handle) handle(payload);
    else end(SAY.unreadable(type));
  }

  function act(body: Body<'queueAdd' | 'vote'>, guess: Guess): boolean {
    const isAccepted = !actions.isFull();
    if (isAccepted) actions.push(body, guess);
    else store.notify(SAY.tooManyWaiting);
    show();
    return isAccepted;
  }

  function guessRow(track: Track): Omit<QueueItem, 'id'> {
    const owner = room.people.find(
      ({ deviceId }) => deviceId === track.ownerDeviceId,
    );
    const isOnHost = track.source === 'soundcloud' || owner === room.people[0];
    return {
      track,
      ownerName: owner?.name ?? null,
      addedBy: selfId,
      addedByName: profile.displayName,
      addedAt: clock.now(),
      votes: new Map(),
      score: 0,
      state: isOnHost ? 'queued' : 'preparing',
    };
  }

  const isAwaitingUpload = ({ track, state }: QueueItem) =>
    track.ownerDeviceId === selfId && state === 'preparing';

  line.dial();

  return {
    role: 'guest',
    id: sessionId,
    selfId,
    view: store.view,
    subscribe: store.subscribe,
    onNotice: store.onNotice,
    wake: line.wake,

    add(track) {
      const outcome = outcomeOfAdd(
        track.id,
        room.nowPlaying,
        store.view().queue,
      );
      const body = {
        type: 'queueAdd',
        payload: { trackId: track.id },
      } as const;
      if (outcome.kind === 'refused') store.notify(outcome.text);
      else if (!track.streamable) store.notify(SAY.notStreamable);
      else if (outcome.kind === 'new')
        act(body, { kind: 'row', row: guessRow(track) });
      else if (act(body, { kind: 'vote', trackId: track.id, vote: 1 }))
        store.notify(SAY.alreadyQueued(track));
    },

    vote(itemId, vote) {
      const item = store.view().queue.find(({ id }) => id === itemId);
      if (!item) store.notify(SAY.notQueued);
      else if (!isPending(item)) {
        act(
          { type: 'vote', payload: { itemId, vote } },
          { kind: 'vote', trackId: item.track.id, vote },
        );
      }
    },

    share(source) {
      libraries.share(source);
      uploads.review();
    },

    searchSoundCloud: async (query) =>
      store.view().status === 'open' ? relay.search(query) : fail('offline'),

    uploadsDone: () =>
      new Promise((resolve) => {
        const check = () => {
          const { status, queue } = store.view();
          if (status !== 'ended' && queue.some(isAwaitingUpload)) return;
          stopChecking();
          resolve();
        };
        const stopChecking = store.subscribe(check);
        check();
      }),

    async close() {
      // Between two connections this dials once more, so that the host still hears of it.
      line.wake();
      send({ type: 'leave', payload: {} });
      end(null);
    },
  };
}
