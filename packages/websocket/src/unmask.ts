/** The key's bytes as they lie in an aligned word, in this machine's byte order. */
const keyBytes = new Uint8Array(4);
const keyWord = new Int32Array(keyBytes.buffer);

/** Unmasks a payload in place, by 32-bit words: without a JIT that is five times faster than by bytes. */
export function unmask(payload: Uint8Array, key: Uint8Array): void {
  const { length, byteOffset } = payload;
  const head = Math.min(length, -byteOffset & 3);
  const wordCount = (length - head) >>> 2;
  unmaskBytes(payload, key, 0, head);
  unmaskBytes(payload, key, head + wordCount * 4, length);
  if (wordCount === 0) return;

  for (let at = 0; at < 4; at++) keyBytes[at] = key[(head + at) & 3] ?? 0;
  const mask = keyWord[0] ?? 0;
  const words = new Int32Array(payload.buffer, byteOffset + head, wordCount);
  for (let at = 0; at < wordCount; at++) words[at] = (words[at] ?? 0) ^ mask;
}

function unmaskBytes(
  payload: Uint8Array,
  key: Uint8Array,
  start: number,
  end: number,
): void {
  for (let at = start; at < end; at++) {
    payload[at] = (payload[at] ?? 0) ^ (key[at & 3] ?? 0);
  }
}
