import { basename, dirname } from 'node:path';
import multipart from '@fastify/multipart';
import fastifyStatic from '@fastify/static';
import { VIDEO_UPLOAD_PATH } from '@runclub/contract/features/library';
import { MAX_VIDEO_BYTES } from '@runclub/domain/library';
import type { FastifyInstance } from 'fastify';
import { createContext, type Dependencies } from '../../context';
import { authorizeRequest } from '../../http/authorize';
import { InvalidInput, NotFound } from '../../http/refusal';
import { storeVideo } from './store-video';
import { getVideoFilePath } from './video-files';
import { hasValidSignature, SIGNED_VIDEO_ROUTE, type SignedVideoParams } from './video-signature';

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

  app.post(VIDEO_UPLOAD_PATH, async (request) => {
    const context = createContext(dependencies);
    await authorizeRequest(context, request, 'coach');
    const part = await request.file();
    if (!part) throw new InvalidInput({ file: 'Choose a video' });
    return storeVideo(context, part.file);
  });

  app.get<{ Params: SignedVideoParams }>(SIGNED_VIDEO_ROUTE, ({ params }, reply) => {
    if (!hasValidSignature(createContext(dependencies), params)) throw new NotFound('video');
    const filePath = getVideoFilePath(dependencies.settings, params.videoId);
    return reply.sendFile(basename(filePath), dirname(filePath));
  });
}
