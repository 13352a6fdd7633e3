import { readFile } from 'node:fs/promises';
import multipart from '@fastify/multipart';
import { type Photo, PHOTOS_PATH } from '@runclub/contract/features/wall';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { createContext, type Dependencies } from '../../context';
import { authorizeRequest } from '../../http/authorize';
import { InvalidInput, NotFound, Refusal } from '../../http/refusal';
import { getPhotoPath } from './photo-files';
import { addPhotoUrls, getRemainingValiditySec, type SignedPhotoParams } from './photo-urls';
import { savePhoto } from './save-photo';

const MAX_UPLOAD_MEGABYTES = 10;

async function readUploadedFile(request: FastifyRequest): Promise<Buffer> {
  const file = await request
    .file({ limits: { fileSize: MAX_UPLOAD_MEGABYTES * 1024 * 1024, parts: 4 } })
    .then((part) => part?.toBuffer())
    .catch((error: unknown) => {
      if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
        const message = `Choose a photo of at most ${MAX_UPLOAD_MEGABYTES} MB`;
        throw new Refusal({ code: 'tooLarge', message });
      }
      throw new InvalidInput({ body: 'Send a complete multipart form' });
    });
  if (!file) throw new InvalidInput({ file: 'Choose a photo' });
  return file;
}

export async function registerWallRoutes(
  app: FastifyInstance,
  dependencies: Dependencies,
): Promise<void> {
  await app.register(multipart);

  app.post(PHOTOS_PATH, async (request): Promise<Photo> => {
    const context = createContext(dependencies);
    const caller = await authorizeRequest(context, request, 'writeWall');
    const photo = await savePhoto(context, caller.id, await readUploadedFile(request));
    return addPhotoUrls(context, photo);
  });

  app.get<{ Params: SignedPhotoParams }>(
    `${PHOTOS_PATH}/:expiresAt/:signature/:fileName`,
    async ({ params }, reply) => {
      const validitySec = getRemainingValiditySec(createContext(dependencies), params);
      if (validitySec === 0) throw new NotFound('photo');

      const path = getPhotoPath(dependencies.settings, params.fileName);
      const file = await readFile(path).catch((error: NodeJS.ErrnoException) => {
        throw error.code === 'ENOENT' ? new NotFound('photo') : error;
      });
      reply
        .type('image/jpeg')
        .header('cache-control', `private, max-age=${validitySec}, immutable`);
      return file;
    },
  );
}
