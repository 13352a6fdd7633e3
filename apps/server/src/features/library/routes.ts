import multipart from '@fastify/multipart';
import fastifyStatic from '@fastify/static';
import { VIDEOS_PATH } from '@runclub/contract/features/library';
import { MAX_VIDEO_BYTES } from '@runclub/domain/library';
import type { FastifyInstance } from 'fastify';
import { createContext, type Dependencies } from '../../context';
import { authorizeRequest } from '../../http/authorize';
import { InvalidInput, NotFound } from '../../http/refusal';
import {
  getRemainingValiditySec,
  SIGNED_PATH_PATTERN,
  type SignedPathParams,
} from '../../signed-path';
import { rethrowUploadError, storeVideo } from './store-video';
import { getVideoDirectory } from './video-files';

export async function registerLibraryRoutes(
  app: FastifyInstance,
  dependencies: Dependencies,
): Promise<void> {
  await app.register(multipart, {
    limits: { fileSize: MAX_VIDEO_BYTES, files: 1, fields: 0 },
    throwFileSizeLimit: false,
  });
  // Its sendFile answers byte ranges, without which iOS plays nothing.
  await app.register(fastifyStatic, {
    serve: false,
    cacheControl: false,
    setHeaders: (reply) => void reply.header('cache-control', 'private, max-age=3600'),
  });

  app.post(VIDEOS_PATH, async (request) => {
    const context = createContext(dependencies);
    await authorizeRequest(context, request, 'coach');
    const part = await request.file().catch(rethrowUploadError);
    if (!part) throw new InvalidInput({ file: 'Choose a video' });
    return storeVideo(context, part.file);
  });

  app.get<{ Params: SignedPathParams }>(VIDEOS_PATH + SIGNED_PATH_PATTERN, ({ params }, reply) => {
    const context = createContext(dependencies);
    const validitySec = getRemainingValiditySec(context, { prefix: VIDEOS_PATH }, params);
    if (validitySec === 0) throw new NotFound('video');
    return reply.sendFile(params.fileName, getVideoDirectory(context.settings, params.fileName));
  });
}
