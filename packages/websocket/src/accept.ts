import type { Socket } from '@group-music/protocol';
import type { ByteStream } from './byte-stream.ts';
import {
  CLOSE_CODE,
  encodeClose,
  encodeFrame,
  encodeMessage,
  OPCODE,
} from './frame.ts';
import { createFrameReader } from './frame-reader.ts';
import { createHandshakeReader } from './handshake.ts';
import { createOutbox } from './outbox.ts';

/**
 * Serves RFC 6455 on an accepted connection. The socket is returned before the handshake,
 * so its owner's wait for a first message also covers a peer that never says anything.
 */
export function acceptWebSocket(stream: ByteStream): Socket {
  /** Whether frames still pass. The connection outlives this, to deliver what was sent. */
  let isLive = true;
  let isClosedByOwner = false;
  /** False while neither side has begun, when there is no one to say goodbye to. */
  let isInUse = false;

  const socket: Socket = {
    onmessage: null,
    onclose: null,
    send(frame) {
      if (!isLive) return;
      isInUse = true;
      outbox.write(encodeMessage(frame));
    },
    close() {
      isClosedByOwner = true;
      if (isInUse) sayGoodbye(CLOSE_CODE.normal);
      else outbox.end();
    },
  };

  const outbox = createOutbox(stream, () => {
    stream.ondata = null;
    stop();
  });

  function stop() {
    if (!isLive) return;
    isLive = false;
    // Deferred, because a `send` can end up here, and its caller may be halfway through a broadcast.
    void Promise.resolve().then(() => {
      if (!isClosedByOwner) socket.onclose?.();
    });
  }

  /** Leaves the connection up for the peer's answer: closing over unread bytes resets it, which can lose ours. */
  function sayGoodbye(code: number, reason?: string) {
    if (!isLive) return;
    stop();
    outbox.write(encodeClose(code, reason));
    outbox.startDeadline();
  }

  const readFrames = createFrameReader({
    message(frame) {
      if (isLive) socket.onmessage?.(frame);
    },
    ping(payload) {
      if (isLive) outbox.write(encodeFrame(OPCODE.pong, payload));
    },
    close(code) {
      sayGoodbye(code);
      outbox.end();
    },
    violation: sayGoodbye,
  });

  const readHandshake = createHandshakeReader();
  stream.ondata = (bytes) => {
    const handshake = readHandshake(bytes);
    if (!handshake) return;
    isInUse = true;
    if (handshake.accepted) {
      stream.ondata = readFrames;
      outbox.open(handshake.response);
      readFrames(handshake.rest);
    } else {
      stream.ondata = null;
      stop();
      outbox.refuse(handshake.response);
    }
  };
  return socket;
}
