export const MAX_HANDSHAKE_BYTES = 8 * 1024;

/** A peer that falls this far behind has stopped reading. */
export const MAX_UNSENT_BYTES = 8 * 1024 * 1024;

/** How long a closing socket waits for a peer that makes no progress. */
export const CLOSE_GRACE_MS = 3_000;
