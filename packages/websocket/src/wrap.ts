import {
  attempt,
  type Cancel,
  type Frame,
  LIMITS,
  type Socket,
  systemClock,
} from '@group-music/protocol';
import { CLOSE_GRACE_MS } from './limits.ts';

/** What the client WebSockets of React Native, browsers and `ws` have in common. */
export interface StandardWebSocket {
  binaryType?: string | null | undefined;
  send(data: Frame): void;
  close(): void;
  addEventListener(
    type: 'open' | 'close' | 'error',
    listener: () => void,
  ): void;
  addEventListener(
    type: 'message',
    listener: (event: { readonly data?: unknown }) => void,
  ): void;
}

/** Takes over a WebSocket in the turn that created it. */
export function wrapWebSocket(webSocket: StandardWebSocket): Socket {
  /** Null once the connection is open or has failed. */
  let waiting: Frame[] | null = [];
  let isLive = true;
  let cancelDeadline: Cancel | undefined;

  const socket: Socket = {
    onmessage: null,
    onclose: null,
    send(frame) {
      if (!isLive) return;
      if (waiting) waiting.push(frame);
      else transmit(frame);
    },
    close() {
      if (!isLive) return;
      isLive = false;
      if (!waiting?.length) hangUp();
      else cancelDeadline = systemClock.after(CLOSE_GRACE_MS, hangUp);
    },
  };

  /** A send can only fail on a dying connection, whose `close` event follows. */
  function transmit(frame: Frame) {
    attempt(() => webSocket.send(frame));
  }

  function hangUp() {
    waiting = null;
    webSocket.close();
  }

  function reportClosed() {
    waiting = null;
    cancelDeadline?.();
    if (!isLive) return;
    isLive = false;
    socket.onclose?.();
  }

  webSocket.binaryType = 'arraybuffer';
  webSocket.addEventListener('open', () => {
    cancelDeadline?.();
    for (const frame of waiting ?? []) transmit(frame);
    waiting = null;
    // React Native ignores a `close` while connecting, so it is repeated here.
    if (!isLive) hangUp();
  });
  webSocket.addEventListener('message', ({ data }) => {
    if (!isLive) return;
    const frame = data instanceof ArrayBuffer ? new Uint8Array(data) : data;
    const isFrame = typeof frame === 'string' || frame instanceof Uint8Array;
    if (isFrame && frame.length <= LIMITS.messageBytes) {
      socket.onmessage?.(frame);
    } else {
      hangUp();
      reportClosed();
    }
  });
  webSocket.addEventListener('error', reportClosed);
  webSocket.addEventListener('close', reportClosed);
  return socket;
}
