import { getRandomBytes } from 'expo-crypto';

const DIGITS =
  'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789_-';

/** 96 random bits that fit `idSchema`: enough for a secret, and short because ids travel in every `state`. */
export function randomId(): string {
  return Array.from(getRandomBytes(16), (byte) =>
    DIGITS.charAt(byte % DIGITS.length),
  ).join('');
}
