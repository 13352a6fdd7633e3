import type { Input, Output } from '@runclub/contract';
import { VIDEOS_PATH } from '@runclub/contract/features/library';
import { isClipId } from '@runclub/domain/library';
import type { Context } from '../../context';
import { NotFound } from '../../http/refusal';
import { createSignedPath } from '../../signed-path';
import { getVideoFileName } from './video-files';

export async function getVideoPath(
  context: Context,
  { videoId }: Input<'getVideoPath'>,
): Promise<Output<'getVideoPath'>> {
  if (!isClipId(videoId)) {
    const upload = await context.db
      .selectFrom('videos')
      .select('id')
      .where('id', '=', videoId)
      .executeTakeFirst();
    if (!upload) throw new NotFound('video');
  }
  return { path: createSignedPath(context, { prefix: VIDEOS_PATH }, getVideoFileName(videoId)) };
}
