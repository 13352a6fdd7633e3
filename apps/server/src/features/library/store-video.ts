import { createWriteStream } from 'node:fs';
import { mkdir, rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { MultipartFile } from '@fastify/multipart';
import { type UploadedVideo, VIDEO_TOO_LARGE_MESSAGE } from '@runclub/contract/features/library';
import type { Context } from '../../context';
import { InvalidInput, Refusal } from '../../http/refusal';
import { detectVideoFormat } from './mp4';
import { getVideoFilePath } from './video-files';

const FORMAT_MESSAGES = {
  notMp4: 'This file isn’t an MP4 video, or it is damaged. Choose another file.',
  otherCodec: 'Not every phone can play this file. Export it as an H.264 MP4 and try again.',
};

/** A failed system call is the server's fault. Any other error means a broken or aborted request. */
export function rethrowUploadError(error: NodeJS.ErrnoException): never {
  throw error.syscall ? error : new InvalidInput({ body: 'Send a complete multipart form' });
}

export async function storeVideo(
  { db, settings, now }: Context,
  stream: MultipartFile['file'],
): Promise<UploadedVideo> {
  // The row comes first, so that the purge job also finds the file of an interrupted upload.
  const { id } = await db
    .insertInto('videos')
    .values({ last_used_at: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  const filePath = getVideoFilePath(settings, id);

  try {
    await mkdir(dirname(filePath), { recursive: true });
    await pipeline(stream, createWriteStream(filePath)).catch(rethrowUploadError);
    if (stream.truncated) throw new Refusal({ code: 'tooLarge', message: VIDEO_TOO_LARGE_MESSAGE });

    const format = await detectVideoFormat(filePath);
    if (format !== 'h264') throw new InvalidInput({ file: FORMAT_MESSAGES[format] });
    return { videoId: id };
  } catch (error) {
    await rm(filePath, { force: true });
    await db.deleteFrom('videos').where('id', '=', id).execute();
    throw error;
  }
}
