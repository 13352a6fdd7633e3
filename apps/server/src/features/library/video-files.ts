import { join, parse, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { isClipId } from '@runclub/domain/library';
import type { Settings } from '../../settings';

export const CLIP_DIRECTORY = fileURLToPath(new URL('./clips/', import.meta.url));

export function getVideoFileName(videoId: string): string {
  return `${videoId}.mp4`;
}

export function getVideoDirectory(settings: Settings, fileName: string): string {
  return isClipId(parse(fileName).name)
    ? CLIP_DIRECTORY
    : resolve(settings.mediaDirectory, 'videos');
}

export function getVideoFilePath(settings: Settings, videoId: string): string {
  const fileName = getVideoFileName(videoId);
  return join(getVideoDirectory(settings, fileName), fileName);
}
