/** A video player sends no session token, so the permission to watch travels in the address. */
import { timingSafeEqual } from 'node:crypto';
import { VIDEO_UPLOAD_PATH } from '@runclub/contract/features/library';
import { millisecondsInHour } from 'date-fns/constants';
import type { Context } from '../../context';
import { computeKeyedHash } from '../../keyed-hash';

export const SIGNED_VIDEO_ROUTE = `${VIDEO_UPLOAD_PATH}/:expiresAtMs/:signature/:videoId.mp4`;

export interface SignedVideoParams {
  expiresAtMs: string;
  signature: string;
  videoId: string;
}

function computeSignature({ settings }: Context, videoId: string, expiresAtMs: string): string {
  return computeKeyedHash(settings, 'video', `${expiresAtMs}:${videoId}`);
}

/** The path stays the same throughout each hour, so that it can be cached. */
export function signVideoPath(context: Context, videoId: string): string {
  const currentHour = Math.floor(context.now.getTime() / millisecondsInHour);
  const expiresAtMs = String((currentHour + 2) * millisecondsInHour);
  const signature = computeSignature(context, videoId, expiresAtMs);
  return `${VIDEO_UPLOAD_PATH}/${expiresAtMs}/${signature}/${videoId}.mp4`;
}

export function hasValidSignature(context: Context, params: SignedVideoParams): boolean {
  const expected = Buffer.from(computeSignature(context, params.videoId, params.expiresAtMs));
  const actual = Buffer.from(params.signature);
  const isAuthentic = actual.length === expected.length && timingSafeEqual(actual, expected);
  return isAuthentic && Number(params.expiresAtMs) > context.now.getTime();
}
