import { getRandomValues } from 'expo-crypto';

/** Not expo-crypto's `getRandomBytes`, which falls back to `Math.random` in development builds. */
export function getRandomBytes(byteCount: number): Uint8Array {
  return getRandomValues(new Uint8Array(byteCount));
}
