import type { ByteSource } from '../byte-source.ts';
import { bigEndian, latin1 } from '../bytes.ts';
import { findFrames } from './mpeg-frames.ts';

const WINDOW_BYTES = 16 * 1024;
/** Enough to tell a constant bit rate; a variable one then gets the closer look. */
const QUICK_WINDOWS = 3;
const CLOSE_WINDOWS = 32;

/** The frame count that an encoder wrote into the first frame, or 0. */
function declaredFrames(head: Uint8Array): number {
  const text = latin1(head, 0, 44);
  const xing = text.search(/Xing|Info/);
  if (xing >= 0 && bigEndian(head, xing + 4, 4) % 2 === 1) {
    return bigEndian(head, xing + 8, 4);
  }
  const vbri = text.indexOf('VBRI');
  return vbri >= 0 ? bigEndian(head, vbri + 14, 4) : 0;
}

/** Seconds per byte at evenly spread places. A place with no frames, such as a trailing tag, is passed over. */
async function samplePace(
  source: ByteSource,
  start: number,
  windows: number,
): Promise<number[]> {
  const stride = (source.size - start) / windows;
  const length = Math.min(WINDOW_BYTES, Math.ceil(stride));
  const paces = [];
  for (let index = 0; index < windows; index++) {
    const middle = start + stride * (index + 0.5);
    const bytes = await source.read(Math.ceil(middle - length / 2), length);
    const frames = findFrames(bytes, Number.POSITIVE_INFINITY);
    const seconds = sum(frames.map((frame) => frame.seconds));
    if (seconds) paces.push(seconds / sum(frames.map((frame) => frame.length)));
  }
  return paces;
}

function sum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/**
 * Seconds of an MP3 or raw AAC stream whose first frame is at `start`. music-metadata
 * would read all of a file that declares no length, or judge it by its silent opening.
 */
export async function mpegSeconds(
  source: ByteSource,
  start: number,
): Promise<number> {
  const head = await source.read(start, WINDOW_BYTES);
  const [first] = findFrames(head);
  const declared = declaredFrames(head);
  if (first && declared) return declared * first.seconds;

  const audioBytes = source.size - start;
  const mostWindows = Math.ceil(audioBytes / WINDOW_BYTES);
  const sample = (windows: number) =>
    samplePace(source, start, Math.min(windows, mostWindows));
  const quick = await sample(QUICK_WINDOWS);
  const isConstant = Math.max(...quick) < Math.min(...quick) * 1.002;
  const paces = isConstant ? quick : await sample(CLOSE_WINDOWS);
  return paces.length > 0 ? (audioBytes * sum(paces)) / paces.length : 0;
}
