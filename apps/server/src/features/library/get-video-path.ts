import type { Input, Output } from '@runclub/contract';
import { isClipId } from '@runclub/domain/library';
import type { Context } from '../../context';
import { NotFound } from '../../http/refusal';
import { signVideoPath } from './video-signature';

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
  return { path: signVideoPath(context, videoId) };
}
