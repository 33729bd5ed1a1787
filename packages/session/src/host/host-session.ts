import { type AudioExtension, PROTOCOL_VERSION } from '@group-music/protocol';
import type { HostOptions } from '../options.ts';
import type { HostSession } from '../session.ts';
import { createOwnLibrary, type OwnLibrary } from '../shared/own-library.ts';
import { createPulse } from '../shared/pulse.ts';
import { outcomeOfAdd } from '../shared/queue-rules.ts';
import { createViewStore } from '../shared/view-store.ts';
import { SAY, WHY } from '../shared/words.ts';
import { createAdder, type Refusal } from './adder.ts';
import { createAttendance } from './attendance.ts';
import { createDoor } from './door.ts';
import { createDownloads } from './downloads.ts';
import { createGuestMessageHandler } from './guest-messages.ts';
import { createNowPlayingCover } from './now-playing-cover.ts';
import { createOwnSongs } from './own-songs.ts';
import { createPlayback } from './playback.ts';
import { createPublisher } from './publisher.ts';
import { createQueue, type Item, type Queue } from './queue.ts';
import { createRoster } from './roster.ts';
import { createShelf } from './shelf.ts';
import { createSongFiles } from './song-files.ts';
import { createSources } from './sources.ts';
import { createStreams } from './streams.ts';

/** Starts a session. Hand each accepted connection to `accept`. */
export function hostSession(options: HostOptions): HostSession {
  const { sessionId, profile, clock, player, cache, readCover, soundCloud } =
    options;
  const hostId = profile.deviceId;
  let ownLibrary: OwnLibrary | null = null;
  let isSettlePending = false;
  let closing: Promise<void> | null = null;

  const store = createViewStore(clock);
  const pulse = createPulse(clock, onBeat);
  const { awakeMs } = pulse;
  const supports = (extension: AudioExtension) => player.supports(extension);

  const roster = createRoster({
    sessionId,
    hostId,
    awakeMs,
    namedPeople: () => queue.namedPeople(),
  });
  const queue: Queue = createQueue({
    clock,
    connectedCount: roster.connectedCount,
    announce,
    onChange,
  });
  const shelf = createShelf((ownerId, tracks) => {
    store.setLibrary(ownerId, tracks);
    onChange();
  });
  const files = createSongFiles({
    cache,
    onNoRoom: (item) => skip(item, WHY.noRoom),
    onWhole: onChange,
  });
  const downloads = createDownloads({
    queue,
    roster,
    shelf,
    files,
    supports,
    awakeMs,
    skip,
    onChange,
  });
  const ownSongs = createOwnSongs({
    library: () => ownLibrary,
    supports,
    awakeMs,
    onChange,
  });
  const streams = createStreams({ soundCloud, clock, onChange });
  const sources = createSources({
    hostId,
    ownSongs,
    streams,
    files,
    downloads,
  });
  const cover = createNowPlayingCover(readCover, (itemId, uri, message) => {
    player.showCover(itemId, uri);
    roster.broadcast(message);
    onChange();
  });
  const playback = createPlayback({
    player,
    queue,
    sources,
    clock,
    announce,
    onSong: cover.follow,
    onChange,
  });
  const publish = createPublisher({
    profile,
    clock,
    roster,
    queue,
    shelf,
    sources,
    playback,
    cover,
    store,
  });
  const attendance = createAttendance({
    roster,
    queue,
    shelf,
    awakeMs,
    announce,
    onChange,
  });
  const add = createAdder({ queue, shelf, soundCloud });
  const door = createDoor({
    sessionId,
    hostId,
    pulse,
    attendance,
    onGuestMessage: createGuestMessageHandler({
      queue,
      shelf,
      downloads,
      attendance,
      add,
      soundCloud,
      onChange,
    }),
    onArrival(link) {
      const artwork = cover.message();
      if (artwork) link.send(artwork);
    },
    summary: () => ({
      version: PROTOCOL_VERSION,
      hostName: profile.displayName,
      trackCount: shelf.trackCountOf(hostId) ?? 0,
      participantCount: 1 + roster.present().length,
    }),
  });
  const stopListening = player.subscribe((event) => {
    playback.onPlayerEvent(event);
    pulse.check();
  });

  /** Every change of one turn is settled together, on a microtask, since timers may be stopped. */
  function onChange(): void {
    if (isSettlePending) return;
    isSettlePending = true;
    void Promise.resolve().then(settle);
  }

  function settle(): void {
    if (closing) return;
    playback.startPlaying();
    files.allot(queue.playing(), queue.upcoming());
    playback.loadSuccessor();
    isSettlePending = false;
    publish();
    downloads.request();
  }

  function onBeat(hasSlept: boolean): void {
    attendance.review(hasSlept);
    door.dismissSilent();
    downloads.skipStalled();
    ownSongs.giveUpOnStalled();
    if (playback.needsLink()) onChange();
  }

  function announce(text: string): void {
    roster.broadcast({ type: 'notice', payload: { text } });
    store.notify(text);
  }

  function skip(item: Item, why: string): void {
    if (queue.remove(item.id)) announce(SAY.skipped(item.track, why));
  }

  function tell(refusal: Refusal): void {
    if (refusal !== null) store.notify(refusal);
  }

  async function shutDown(): Promise<void> {
    roster.broadcast({ type: 'end', payload: {} });
    for (const guest of roster.all()) attendance.hangUp(guest);
    door.close();
    pulse.stop();
    stopListening();
    player.release();
    ownSongs.keepOnly([]);
    void cover.follow(null);
    await files.clear();
  }

  /** The player is released at the end, so nothing may reach it afterwards. */
  function whileOpen<Input extends unknown[]>(
    command: (...input: Input) => void,
  ) {
    return (...input: Input) => {
      if (!closing) command(...input);
    };
  }

  settle();

  return {
    role: 'host',
    id: sessionId,
    selfId: hostId,
    view: store.view,
    subscribe: store.subscribe,
    onNotice: store.onNotice,
    wake: pulse.check,
    searchSoundCloud: (query) => soundCloud.search(query),
    accept: (socket) => (closing ? socket.close() : door.accept(socket)),
    play: whileOpen(playback.resume),
    pause: whileOpen(playback.pause),
    skip: whileOpen(playback.skip),
    remove: whileOpen(queue.remove),
    removeParticipant: whileOpen(attendance.expel),
    vote: whileOpen((itemId, vote) =>
      tell(queue.vote(itemId, hostId, vote) ? null : SAY.notQueued),
    ),

    add: whileOpen((track) => {
      const { kind } = outcomeOfAdd(
        track.id,
        queue.playing(),
        queue.upcoming(),
      );
      if (kind === 'upVote') store.notify(SAY.alreadyQueued(track));
      void Promise.resolve(add(track.id, hostId, () => !closing)).then(tell);
    }),

    share: whileOpen((source) => {
      if (source === (ownLibrary?.source ?? null)) return;
      ownLibrary = source && createOwnLibrary(hostId, source);
      if (ownLibrary?.isCut) store.notify(SAY.libraryTooLarge);
      if (ownLibrary) shelf.set(hostId, ownLibrary);
      else attendance.stopSharing(hostId);
    }),

    close() {
      closing ??= shutDown();
      store.update({ status: 'ended' });
      return closing;
    },
  };
}
