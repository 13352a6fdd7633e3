import { timingSafeEqual } from 'node:crypto';
import { type Photo, PHOTOS_PATH } from '@runclub/contract/features/wall';
import { secondsInHour } from 'date-fns/constants';
import { getUnixTime } from 'date-fns/getUnixTime';
import type { Context } from '../../context';
import { computeKeyedHash } from '../../keyed-hash';
import { getPhotoFileName } from './photo-files';

export type StoredPhoto = Pick<Photo, 'id' | 'width' | 'height'>;

/** The path segments of a photo's URL. */
export interface SignedPhotoParams {
  /** Unix time, in seconds. */
  expiresAt: string;
  signature: string;
  fileName: string;
}

function computeSignature({ settings }: Context, expiresAt: string, fileName: string): string {
  return computeKeyedHash(settings, 'photoUrl', `${expiresAt}/${fileName}`);
}

/** Expires at the end of the next clock hour, so the URL is constant, and cacheable, for an hour. */
function createSignedUrl(context: Context, fileName: string): string {
  const hourIndex = Math.floor(getUnixTime(context.now) / secondsInHour);
  const expiresAt = String((hourIndex + 2) * secondsInHour);
  return [PHOTOS_PATH, expiresAt, computeSignature(context, expiresAt, fileName), fileName].join(
    '/',
  );
}

/** A URL is its own authorization, so call this only for a caller who may see the photo. */
export function addPhotoUrls(context: Context, photo: StoredPhoto): Photo {
  return {
    ...photo,
    url: createSignedUrl(context, getPhotoFileName(photo.id, 'full')),
    previewUrl: createSignedUrl(context, getPhotoFileName(photo.id, 'preview')),
  };
}

/** Returns zero if the URL has expired or its signature is wrong. */
export function getRemainingValiditySec(context: Context, params: SignedPhotoParams): number {
  const actual = Buffer.from(params.signature);
  const expected = Buffer.from(computeSignature(context, params.expiresAt, params.fileName));
  if (actual.length !== expected.length || !timingSafeEqual(actual, expected)) return 0;
  return Math.max(0, Number(params.expiresAt) - getUnixTime(context.now));
}
