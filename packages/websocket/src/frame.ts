import type { Frame } from '@group-music/protocol';

export const OPCODE = {
  continuation: 0,
  text: 1,
  binary: 2,
  close: 8,
  ping: 9,
  pong: 10,
} as const;

export const CLOSE_CODE = {
  normal: 1000,
  protocolError: 1002,
  invalidText: 1007,
  tooBig: 1009,
} as const;

export const FINAL_BIT = 0x80;
/** A first length above 125 says that the real one follows, in 16 or 64 bits. */
export const LENGTH_16 = 126;
export const LENGTH_64 = 127;

const encoder = new TextEncoder();

/** A server's frames are whole and unmasked. */
export function encodeFrame(opcode: number, payload: Uint8Array): Uint8Array {
  const { length } = payload;
  const headerLength = length < LENGTH_16 ? 2 : length <= 0xffff ? 4 : 10;
  const frame = new Uint8Array(headerLength + length);
  frame[0] = FINAL_BIT | opcode;
  if (headerLength === 2) frame[1] = length;
  else frame[1] = headerLength === 4 ? LENGTH_16 : LENGTH_64;
  for (let at = headerLength - 1, rest = length; at > 1; at--, rest >>>= 8) {
    frame[at] = rest;
  }
  frame.set(payload, headerLength);
  return frame;
}

export function encodeClose(code: number, reason = ''): Uint8Array {
  const payload = Uint8Array.of(code >> 8, code, ...encoder.encode(reason));
  return encodeFrame(OPCODE.close, payload);
}

/** A host sends one text to every guest in turn, so the last encoding is kept. */
let lastText: { text: string; frame: Uint8Array } | undefined;

export function encodeMessage(message: Frame): Uint8Array {
  if (typeof message !== 'string') return encodeFrame(OPCODE.binary, message);
  if (lastText?.text !== message) {
    const frame = encodeFrame(OPCODE.text, encoder.encode(message));
    lastText = { text: message, frame };
  }
  return lastText.frame;
}
