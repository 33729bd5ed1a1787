import { type Cancel, systemClock } from '@group-music/protocol';
import type { ByteStream } from './byte-stream.ts';
import { CLOSE_GRACE_MS, MAX_UNSENT_BYTES } from './limits.ts';

/** What a waiting write holds beside its bytes, so that a flood of empty pings meets the cap too. */
const WRITE_OVERHEAD_BYTES = 128;

export interface Outbox {
  /** Holds a frame until `open`. Drops the connection when too much is unsent. */
  write(bytes: Uint8Array): void;
  /** Writes the handshake's answer, and then the held frames. */
  open(response: Uint8Array): void;
  /** Writes the handshake's refusal in place of the held frames, and closes. */
  refuse(response: Uint8Array): void;
  /** Drops the connection once no write has finished for a while. */
  startDeadline(): void;
  /** Closes once all is written. */
  end(): void;
}

/** The writing half of a connection, and its end: `onClosed` is called once, whoever closed. */
export function createOutbox(stream: ByteStream, onClosed: () => void): Outbox {
  let held: Uint8Array[] | null = [];
  let unsentBytes = 0;
  let isEnding = false;
  let isClosed = false;
  let cancelDeadline: Cancel | null = null;

  function markClosed() {
    if (isClosed) return;
    isClosed = true;
    held = null;
    cancelDeadline?.();
    onClosed();
  }

  function drop() {
    if (isClosed) return;
    markClosed();
    stream.close();
  }

  function startDeadline() {
    if (isClosed) return;
    cancelDeadline?.();
    cancelDeadline = systemClock.after(CLOSE_GRACE_MS, drop);
  }

  function write(bytes: Uint8Array) {
    if (isClosed) return;
    const cost = bytes.length + WRITE_OVERHEAD_BYTES;
    unsentBytes += cost;
    if (unsentBytes > MAX_UNSENT_BYTES) drop();
    else if (held) held.push(bytes);
    else {
      stream.write(bytes, () => {
        unsentBytes -= cost;
        if (isEnding && unsentBytes === 0) drop();
        else if (cancelDeadline) startDeadline();
      });
    }
  }

  function release(all: Uint8Array[]) {
    held = null;
    unsentBytes = 0;
    for (const bytes of all) write(bytes);
  }

  function end() {
    isEnding = true;
    if (unsentBytes === 0) drop();
    else startDeadline();
  }

  stream.onclose = markClosed;
  return {
    write,
    open: (response) => release([response, ...(held ?? [])]),
    refuse(response) {
      release([response]);
      end();
    },
    startDeadline,
    end,
  };
}
