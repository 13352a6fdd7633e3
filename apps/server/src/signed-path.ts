/** Image and video views send no session token, so the permission to read travels in the path. */
import { secondsInHour } from 'date-fns/constants';
import { getUnixTime } from 'date-fns/getUnixTime';
import type { Context } from './context';
import { areHashesEqual, computeKeyedHash } from './keyed-hash';

/** Follows a feature's prefix in its route. */
export const SIGNED_PATH_PATTERN = '/:expiresAt/:signature/:fileName';

export interface SignedPathParams {
  /** Unix time, in seconds. */
  expiresAt: string;
  signature: string;
  fileName: string;
}

interface SignatureScope {
  prefix: string;
  /** A path is valid only while this has the value with which it was signed. */
  state?: string;
}

function computeSignature(
  { settings }: Context,
  { prefix, state = '' }: SignatureScope,
  expiresAt: string,
  fileName: string,
): string {
  return computeKeyedHash(settings, 'signedPath', `${prefix}/${expiresAt}/${fileName}/${state}`);
}

/** Expires at the end of the next clock hour, so the path is constant, and cacheable, for an hour. */
export function createSignedPath(
  context: Context,
  scope: SignatureScope,
  fileName: string,
): string {
  const hourIndex = Math.floor(getUnixTime(context.now) / secondsInHour);
  const expiresAt = String((hourIndex + 2) * secondsInHour);
  const signature = computeSignature(context, scope, expiresAt, fileName);
  return `${scope.prefix}/${expiresAt}/${signature}/${fileName}`;
}

/** Returns zero if the path has expired or its signature is wrong. */
export function getRemainingValiditySec(
  context: Context,
  scope: SignatureScope,
  { expiresAt, signature, fileName }: SignedPathParams,
): number {
  if (!areHashesEqual(signature, computeSignature(context, scope, expiresAt, fileName))) return 0;
  return Math.max(0, Number(expiresAt) - getUnixTime(context.now));
}
