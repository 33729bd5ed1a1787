import type { Clock } from '@group-music/protocol';
import type { Player, PlayerEvent, PlayerItem } from '../ports/player.ts';
import type { PlaybackView } from '../session.ts';
import { positionAt } from '../shared/view-store.ts';
import { SAY, WHY } from '../shared/words.ts';
import type { Item, Queue } from './queue.ts';
import type { Sources } from './sources.ts';

const ERRORS_BEFORE_PAUSE = 3;
/** Guests count the position themselves, and hear of it again only past this drift. */
const DRIFT_MS = 1_000;
/** A stream that played this long since its last new link has expired anew; one that didn't is broken. */
const PLAYED_SINCE_RETRY_MS = 30_000;
/** After Pause, a report of playing may date from before it, until the song has moved on this far. */
const STALE_STATUS_MS = 1_500;

export interface PlaybackOptions {
  readonly player: Player;
  readonly queue: Queue;
  readonly sources: Sources;
  readonly clock: Clock;
  announce(text: string): void;
  /** The playing item and its address, once the player has it; nothing when it ends. */
  onSong(song: { item: Item; uri: string } | null): void;
  onChange(): void;
}

function playerItem({ id, track }: Item, uri: string): PlayerItem {
  const { title, artist, album, artworkUri } = track;
  return { id, uri, title, artist, album, artworkUri };
}

export type Playback = ReturnType<typeof createPlayback>;

/** Decides what plays now and next, and keeps the player in step with that. */
export function createPlayback(options: PlaybackOptions) {
  const { player, queue, sources, clock, announce, onSong, onChange } = options;
  let view: PlaybackView = {
    positionMs: 0,
    measuredAt: clock.now(),
    isPaused: false,
    problem: null,
  };
  /** What the player holds, which lags the queue while a song opens. */
  let heldId: string | null = null;
  /** Undefined after `ended`, when a successor set too late for the old song may be following the new one. */
  let heldNext: PlayerItem | null | undefined = null;
  /** The held song came from an `ended`, so no report of an earlier song can still be on its way. */
  let hasMovedByItself = false;
  let successor: Item | null = null;
  let reportedMs = 0;
  let retriedAtMs: number | null = null;
  /** The last position reported before the app's own Pause, while that pause lasts. */
  let pausedAtMs: number | null = null;
  let errorsInARow = 0;

  function setView(change: Partial<PlaybackView>): void {
    const measuredAt = clock.now();
    view = {
      ...view,
      positionMs: positionAt(view, measuredAt),
      measuredAt,
      ...change,
    };
    onChange();
  }

  function isPlayable(item: Item): boolean {
    const { kind } = sources.of(item);
    return kind === 'ready' || kind === 'closed';
  }

  /** Ends the playing item. Songs above `next` that cannot arrive have had their turn. */
  function changeTo(next: Item | null): void {
    for (const item of queue.upcoming()) {
      if (item === next) break;
      const source = sources.of(item);
      // With nothing ready, the turn goes to the first song that can still arrive.
      if (source.kind === 'arriving' && !next) break;
      if (source.kind !== 'lost') continue;
      queue.remove(item.id);
      announce(SAY.skipped(item.track, source.why));
    }
    if (!next && !queue.playing()) return;
    queue.play(next);
    reportedMs = 0;
    retriedAtMs = null;
    pausedAtMs &&= 0;
    setView({ positionMs: 0 });
    onSong(null);
  }

  const advance = () => changeTo(queue.upcoming().find(isPlayable) ?? null);

  function silence(): void {
    if (heldId !== null) player.stop();
    heldId = null;
    heldNext = null;
  }

  function startPlaying(): void {
    if (!queue.playing()) advance();
    const item = queue.playing();
    if (item?.id === heldId) return;
    if (!item || view.isPaused) {
      silence();
      if (!item && view.isPaused && queue.upcoming().length === 0) resume();
      return;
    }

    const source = sources.of(item);
    if (source.kind === 'lost') {
      announce(SAY.skipped(item.track, source.why));
      advance();
      startPlaying();
    } else if (source.kind === 'ready') {
      heldId = item.id;
      hasMovedByItself = false;
      heldNext = null;
      player.start(playerItem(item, source.uri), reportedMs);
      setView({ positionMs: reportedMs });
      onSong({ item, uri: source.uri });
    } else {
      silence();
      sources.open(item);
    }
  }

  function loadSuccessor(): void {
    successor = queue.upcoming().find(isPlayable) ?? null;
    // A stream's link would only grow old during a pause. A file is loaded, or Next on the lock screen does nothing.
    if (successor && !(view.isPaused && successor.track.source !== 'local'))
      sources.open(successor);
    const source = successor && sources.of(successor);
    const next =
      successor && source?.kind === 'ready'
        ? playerItem(successor, source.uri)
        : null;
    const isHeld =
      heldNext !== undefined &&
      next?.id === heldNext?.id &&
      next?.uri === heldNext?.uri;
    if (heldId !== null && !isHeld) {
      heldNext = next;
      player.setNext(next);
    }
    sources.keepOnly([queue.playing(), successor]);
  }

  function resume(): void {
    errorsInARow = 0;
    pausedAtMs = null;
    if (!view.isPaused) return;
    if (heldId !== null && heldId === queue.playing()?.id) player.resume();
    setView({ isPaused: false, problem: null });
  }

  function onEnded(nextId: string | null): void {
    errorsInARow = 0;
    // The player moved on by itself, maybe to a song that left the queue in the same instant.
    const next = queue.upcoming().find(({ id }) => id === nextId);
    const source = next && sources.of(next);
    if (!next || source?.kind !== 'ready') {
      silence();
      advance();
      return;
    }
    heldId = next.id;
    heldNext = undefined;
    hasMovedByItself = true;
    changeTo(next);
    onSong({ item: next, uri: source.uri });
  }

  function onFailed(item: Item): void {
    // A late event may be about an earlier start of this song, so silence is never taken on trust.
    silence();
    const mayHaveExpired =
      item.track.source === 'soundcloud' &&
      (retriedAtMs === null ||
        reportedMs - retriedAtMs >= PLAYED_SINCE_RETRY_MS);
    if (mayHaveExpired) {
      retriedAtMs = reportedMs;
      sources.forgetLink(item);
      onChange();
      return;
    }
    announce(SAY.skipped(item.track, WHY.wouldNotPlay));
    advance();
    errorsInARow += 1;
    if (errorsInARow >= ERRORS_BEFORE_PAUSE)
      setView({ isPaused: true, problem: SAY.playerFault });
  }

  function onStatus(positionMs: number, isPaused: boolean): void {
    if (!isPaused && pausedAtMs !== null) {
      if (positionMs - pausedAtMs <= STALE_STATUS_MS) return;
      pausedAtMs = null;
    }
    // A player that is still loading may give NaN or less than zero, which no `state` can carry.
    if (Number.isFinite(positionMs)) reportedMs = Math.max(0, positionMs);
    const hasDrifted =
      Math.abs(reportedMs - positionAt(view, clock.now())) > DRIFT_MS;
    if (hasDrifted || isPaused !== view.isPaused)
      setView({ positionMs: reportedMs, isPaused });
  }

  return {
    view: () => view,
    startPlaying,
    loadSuccessor,
    resume,

    /** Whether a stream that is next in line, or could be, is due a new link. */
    needsLink(): boolean {
      if (view.isPaused) return false;
      for (const item of queue.upcoming()) {
        if (sources.needsLink(item)) return true;
        if (item === successor) break;
      }
      return false;
    },

    pause(): void {
      if (view.isPaused || !queue.playing()) return;
      if (heldId !== null) player.pause();
      pausedAtMs = reportedMs;
      setView({ isPaused: true });
    },

    skip(itemId: string): void {
      if (queue.playing()?.id !== itemId) return;
      advance();
      resume();
    },

    onPlayerEvent(event: PlayerEvent): void {
      if (hasMovedByItself && event.type === 'status' && event.id !== heldId) {
        // That `ended` was out of date, and the player has another song.
        silence();
        onChange();
      }
      const item = queue.playing();
      if (event.id !== heldId || item?.id !== event.id) return;
      if (event.type === 'status') onStatus(event.positionMs, event.isPaused);
      else if (event.type === 'ended') onEnded(event.nextId);
      else onFailed(item);
    },
  };
}
