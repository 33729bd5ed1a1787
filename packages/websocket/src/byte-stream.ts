/** One accepted TCP connection. No method throws, and no handler runs in the turn that created it. */
export interface ByteStream {
  /**
   * Calls `done` once the system has taken the bytes; after a failure, `onclose` may come instead.
   * Several streams may be handed the same array, so it must not be changed.
   */
  write(bytes: Uint8Array, done: () => void): void;
  /** Closes at once, and may drop what is unsent. Called at most once, and never after `onclose`. */
  close(): void;
  /** The bytes are read during the call, and neither changed nor kept. */
  ondata: ((bytes: Uint8Array) => void) | null;
  /** The other end closed, or the connection failed. A repeated or late call is harmless. */
  onclose: (() => void) | null;
}
