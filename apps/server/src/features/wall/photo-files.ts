import { mkdir, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Settings } from '../../settings';

const PHOTO_VARIANTS = ['full', 'preview'] as const;
export type PhotoVariant = (typeof PHOTO_VARIANTS)[number];

export function getPhotoFileName(photoId: string, variant: PhotoVariant): string {
  return `${photoId}-${variant}.jpg`;
}

export function parsePhotoId(fileName: string): string {
  return fileName.slice(0, fileName.lastIndexOf('-'));
}

export function getPhotoPath(settings: Settings, fileName: string): string {
  return join(settings.mediaDirectory, 'photos', fileName);
}

export async function writePhotoFiles(
  settings: Settings,
  photoId: string,
  variants: Record<PhotoVariant, Buffer>,
): Promise<void> {
  for (const variant of PHOTO_VARIANTS) {
    const path = getPhotoPath(settings, getPhotoFileName(photoId, variant));
    await mkdir(dirname(path), { recursive: true });
    await writeFile(path, variants[variant]);
  }
}

export async function removePhotoFiles(settings: Settings, photoId: string): Promise<void> {
  for (const variant of PHOTO_VARIANTS) {
    await rm(getPhotoPath(settings, getPhotoFileName(photoId, variant)), { force: true });
  }
}
