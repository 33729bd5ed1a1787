import type {
  Cancel,
  Participant,
  QueueItem,
  Socket,
  SoundCloudTrack,
  Track,
  Vote,
} from '@group-music/protocol';
import type { SoundCloudResult } from '@group-music/soundcloud';
import type { SharedLibrary } from './ports/files.ts';

export interface PlaybackView {
  /** While playing, add the time since `measuredAt`: no progress is sent. */
  readonly positionMs: number;
  /** On this device's clock. */
  readonly measuredAt: number;
  readonly isPaused: boolean;
  /** Why playback paused by itself. */
  readonly problem: string | null;
}

/** What a screen shows. Each part, and each row, keeps its identity until it changes. */
export interface SessionView {
  readonly status: 'joining' | 'open' | 'reconnecting' | 'ended';
  /** What to tell the person: "Session ended", or why they were refused. Null after their own Leave or End. */
  readonly endMessage: string | null;
  /** The host comes first. */
  readonly participants: readonly Participant[];
  readonly nowPlaying: QueueItem | null;
  /** The playing song's cover. */
  readonly artworkUri: string | null;
  readonly playback: PlaybackView;
  /** In playing order, with this device's unconfirmed changes applied. A track id appears once. */
  readonly queue: readonly QueueItem[];
  /** Every shared library that has arrived, this device's included, by owner. */
  readonly libraries: ReadonlyMap<string, readonly Track[]>;
}

/** What the host and a guest can both do. */
export interface SessionBase {
  readonly id: string;
  readonly selfId: string;
  view(): SessionView;
  subscribe(listener: () => void): Cancel;
  /** Toasts, ready to show. */
  onNotice(listener: (text: string) => void): Cancel;
  /** Queues the track, or up-votes it when it is queued. */
  add(track: Track): void;
  /** Sets this device's vote. `voteAfterTap` turns an arrow into a value. */
  vote(itemId: string, vote: Vote): void;
  /** Null stops sharing, which also removes this device's queued songs. */
  share(library: SharedLibrary | null): void;
  /** Searches with the host's key. */
  searchSoundCloud(query: string): SoundCloudResult<SoundCloudTrack[]>;
  /** Call when the app returns to the foreground or the network changes. */
  wake(): void;
  /** Leave, for a guest; End session, for the host. Resolves once every file is closed and deleted. */
  close(): Promise<void>;
}

export interface HostSession extends SessionBase {
  readonly role: 'host';
  /** Takes over a connection that the listener accepted. */
  accept(socket: Socket): void;
  play(): void;
  pause(): void;
  /** Does nothing unless that item is still the playing one. */
  skip(itemId: string): void;
  remove(itemId: string): void;
  /** For the rest of the session. */
  removeParticipant(deviceId: string): void;
}

export interface GuestSession extends SessionBase {
  readonly role: 'guest';
  /** Resolves once the host holds every queued song of this device, or the session has ended. */
  uploadsDone(): Promise<void>;
}

export type Session = HostSession | GuestSession;
