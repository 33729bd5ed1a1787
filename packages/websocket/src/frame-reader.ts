import { attempt, type Frame, LIMITS } from '@group-music/protocol';
import {
  CLOSE_CODE,
  FINAL_BIT,
  LENGTH_16,
  LENGTH_64,
  OPCODE,
} from './frame.ts';
import { unmask } from './unmask.ts';

export interface FrameHandlers {
  message(frame: Frame): void;
  ping(payload: Uint8Array): void;
  /** The client's close frame, with the code to answer. Nothing is read after it. */
  close(code: number): void;
  /** The client broke the protocol. Nothing is read after it. */
  violation(code: number, reason: string): void;
}

const RESERVED_BITS = 0x70;
const MASK_BIT = 0x80;
const KEY_LENGTH = 4;
const EMPTY = new Uint8Array(0);

const decoder = new TextDecoder('utf-8', { fatal: true, ignoreBOM: true });

function isValidCloseCode(code: number): boolean {
  const isLocalOnly = code >= 1004 && code <= 1006;
  return (
    (code >= 1000 && code <= 1014 && !isLocalOnly) ||
    (code >= 3000 && code <= 4999)
  );
}

/** Reads a client's frames from bytes split anywhere, copying each byte straight to its place in the message. */
export function createFrameReader(
  handlers: FrameHandlers,
): (bytes: Uint8Array) => void {
  const prefix = new Uint8Array(2);
  /** Once `target` is full, `next` runs and names the following target. Null after the last frame. */
  let target: Uint8Array = prefix;
  let filled = 0;
  let next: (() => void) | null = readPrefix;

  let opcode = 0;
  let isFinal = false;
  /** The opcode of the message that is arriving in fragments. */
  let messageOpcode: number | null = null;
  let message = EMPTY;
  let messageLength = 0;

  function expect(bytes: Uint8Array, then: () => void) {
    target = bytes;
    filled = 0;
    next = then;
  }

  function refuse(reason: string, code: number = CLOSE_CODE.protocolError) {
    message = EMPTY;
    handlers.violation(code, reason);
  }

  function findFault(first: number, second: number): string | null {
    if (first & RESERVED_BITS) return 'No extension was agreed';
    if (!(second & MASK_BIT)) return 'Frames must be masked';
    switch (opcode) {
      case OPCODE.continuation:
        return messageOpcode === null ? 'No message to continue' : null;
      case OPCODE.text:
      case OPCODE.binary:
        return messageOpcode === null ? null : 'A message is unfinished';
      case OPCODE.close:
      case OPCODE.ping:
      case OPCODE.pong:
        return isFinal && (second & ~MASK_BIT) < LENGTH_16
          ? null
          : 'Control frames must be short and whole';
      default:
        return 'Unknown opcode';
    }
  }

  function readPrefix() {
    const first = prefix[0] ?? 0;
    const second = prefix[1] ?? 0;
    opcode = first & 0x0f;
    isFinal = (first & FINAL_BIT) !== 0;
    const fault = findFault(first, second);
    if (fault) return refuse(fault);

    const length = second & ~MASK_BIT;
    if (length < LENGTH_16) return readPayload(length);
    const digits = new Uint8Array(length === LENGTH_64 ? 8 : 2);
    expect(digits, () =>
      readPayload(digits.reduce((sum, digit) => sum * 256 + digit, 0)),
    );
  }

  function readPayload(length: number) {
    const isControl = opcode >= OPCODE.close;
    if (!isControl && messageLength + length > LIMITS.messageBytes) {
      const reason = `A message is at most ${LIMITS.messageBytes} bytes`;
      return refuse(reason, CLOSE_CODE.tooBig);
    }
    const key = new Uint8Array(KEY_LENGTH);
    expect(key, () => {
      const payload = isControl ? new Uint8Array(length) : extend(length);
      expect(payload, () => {
        unmask(payload, key);
        if (opcode === OPCODE.close) return endClose(payload);
        if (!isControl) return endFragment();
        expect(prefix, readPrefix);
        if (opcode === OPCODE.ping) handlers.ping(payload);
      });
    });
  }

  /** Makes room at the end of the message. Doubling keeps a million small fragments linear. */
  function extend(length: number): Uint8Array {
    const start = messageLength;
    messageLength += length;
    if (messageLength > message.length) {
      const doubled = Math.min(2 * message.length, LIMITS.messageBytes);
      const larger = new Uint8Array(Math.max(messageLength, doubled));
      larger.set(message);
      message = larger;
    }
    return message.subarray(start, messageLength);
  }

  function endFragment() {
    messageOpcode ??= opcode;
    if (!isFinal) return expect(prefix, readPrefix);
    const bytes = message.subarray(0, messageLength);
    const frame = messageOpcode === OPCODE.text ? decodeText(bytes) : bytes;
    if (frame === null) return;
    messageOpcode = null;
    message = EMPTY;
    messageLength = 0;
    expect(prefix, readPrefix);
    handlers.message(frame);
  }

  function endClose(payload: Uint8Array) {
    if (payload.length === 0) return handlers.close(CLOSE_CODE.normal);
    const code = (payload[0] ?? 0) * 256 + (payload[1] ?? Number.NaN);
    if (!isValidCloseCode(code)) return refuse('Unknown close code');
    if (decodeText(payload.subarray(2)) !== null) handlers.close(code);
  }

  function decodeText(bytes: Uint8Array): string | null {
    const text = attempt(() => decoder.decode(bytes));
    if (text.ok) return text.value;
    refuse('Text must be UTF-8', CLOSE_CODE.invalidText);
    return null;
  }

  return (bytes) => {
    let offset = 0;
    while (next) {
      const count = Math.min(target.length - filled, bytes.length - offset);
      target.set(bytes.subarray(offset, offset + count), filled);
      offset += count;
      filled += count;
      if (filled < target.length) return;
      const step: () => void = next;
      next = null;
      step();
    }
  };
}
