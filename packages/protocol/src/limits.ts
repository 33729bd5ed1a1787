const KB = 1024;
const MB = 1024 * KB;

/** Raised whenever a release can no longer talk to the one before it. */
export const PROTOCOL_VERSION = 1;

export const LIMITS = {
  /** The host included. */
  participants: 12,
  queueItems: 200,
  libraryTracks: 50_000,
  nameLength: 24,
  /** A title, an artist or an album. */
  tagLength: 300,
  queryLength: 200,
  /** A device, session, asset or folder id. */
  idLength: 64,
  fileBytes: 300 * MB,
  cacheBytes: 1024 * MB,
  messageBytes: 1 * MB,
  chunkBytes: 64 * KB,
  /** Chunks sent and not yet acknowledged. Few, so that a vote never waits behind a song. */
  chunkWindow: 3,
  /** Few, so that a vote never waits long behind a page. */
  pageTracks: 50,
  /** Participants, and those who have gone but whose votes or songs remain. */
  knownPeople: 100,
  /** A cover as JPEG, before base64. */
  coverBytes: 192 * KB,
  actionsPerSecond: 20,
  actionBurst: 100,
} as const;

/** How far past the last acknowledgement an owner may send. The host refuses more. */
export const WINDOW_BYTES = LIMITS.chunkWindow * LIMITS.chunkBytes;

export const TIMING = {
  /** Each side says something at least this often. */
  heartbeatMs: 4_000,
  disconnectedAfterMs: 15_000,
  removedAfterMs: 60_000,
  helloWithinMs: 10_000,
} as const;
