import { join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { isClipId } from '@runclub/domain/library';
import type { Settings } from '../../settings';

export const CLIP_DIRECTORY = fileURLToPath(new URL('./clips/', import.meta.url));

export function getVideoFilePath(settings: Settings, videoId: string): string {
  const directory = isClipId(videoId) ? CLIP_DIRECTORY : resolve(settings.mediaDirectory, 'videos');
  return join(directory, `${videoId}.mp4`);
}
