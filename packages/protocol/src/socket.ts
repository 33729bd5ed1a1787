/** One WebSocket message: text or binary. */
export type Frame = string | Uint8Array;

/** One end of a connection that delivers whole frames in order. */
export interface Socket {
  /** Never throws. Frames wait until the socket is open, and are dropped once it has closed. */
  send(frame: Frame): void;
  /** Delivers what was already sent, then closes. Neither handler is called afterwards. */
  close(): void;
  /** Never called in the turn that created the socket. The receiver may keep the frame. */
  onmessage: ((frame: Frame) => void) | null;
  /** Called once, when the other end closes or the connection fails or never opens. */
  onclose: (() => void) | null;
}

export interface Address {
  readonly host: string;
  readonly port: number;
}
