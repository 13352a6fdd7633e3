import { createHmac, timingSafeEqual } from 'node:crypto';
import type { Settings } from './settings';

/** An HMAC under the session secret. `purpose` keeps the hashes of different uses unrelated. */
export function computeKeyedHash(settings: Settings, purpose: string, value: string): string {
  return createHmac('sha256', settings.sessionSecret)
    .update(`${purpose}\0${value}`)
    .digest('base64url');
}

/** Compares in constant time, so that timing reveals nothing about the expected hash. */
export function areHashesEqual(actual: string, expected: string): boolean {
  const actualBytes = Buffer.from(actual);
  const expectedBytes = Buffer.from(expected);
  return actualBytes.length === expectedBytes.length && timingSafeEqual(actualBytes, expectedBytes);
}
