import { randomBytes } from 'node:crypto';

export function generateRandomBytes(byteCount: number): Uint8Array {
  return new Uint8Array(randomBytes(byteCount));
}
