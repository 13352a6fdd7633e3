import { readFile } from 'node:fs/promises';
import multipart from '@fastify/multipart';
import { type Photo, PHOTOS_PATH } from '@runclub/contract/features/wall';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { createContext, type Dependencies } from '../../context';
import { authorizeRequest } from '../../http/authorize';
import { InvalidInput, NotFound, Refusal } from '../../http/refusal';
import { SIGNED_PATH_PATTERN, type SignedPathParams } from '../../signed-path';
import { getPhotoPath } from './photo-files';
import { addPhotoUrls, getPhotoUrlValiditySec } from './photo-urls';
import { savePhoto } from './save-photo';

const MAX_UPLOAD_MEGABYTES = 10;

function refuseMalformedForm(): never {
  throw new InvalidInput({ file: 'Send one photo in a complete multipart form' });
}

async function readUploadedFile(request: FastifyRequest): Promise<Buffer> {
  const part = await request.file().catch(refuseMalformedForm);
  if (!part) refuseMalformedForm();
  const file = await part.toBuffer().catch(refuseMalformedForm);
  if (part.file.truncated) {
    const message = `Choose a photo of at most ${MAX_UPLOAD_MEGABYTES} MB`;
    throw new Refusal({ code: 'tooLarge', message });
  }
  return file;
}

export async function registerWallRoutes(
  app: FastifyInstance,
  dependencies: Dependencies,
): Promise<void> {
  await app.register(multipart, {
    limits: { fileSize: MAX_UPLOAD_MEGABYTES * 1024 * 1024, parts: 4 },
    // The plugin's own check misses a file that is truncated at a chunk boundary.
    throwFileSizeLimit: false,
  });

  app.post(PHOTOS_PATH, async (request): Promise<Photo> => {
    const context = createContext(dependencies);
    const caller = await authorizeRequest(context, request, 'writeWall');
    const photo = await savePhoto(context, caller.id, await readUploadedFile(request));
    return addPhotoUrls(context, photo, 'visible');
  });

  app.get<{ Params: SignedPathParams }>(
    PHOTOS_PATH + SIGNED_PATH_PATTERN,
    async ({ params }, reply) => {
      const validitySec = await getPhotoUrlValiditySec(createContext(dependencies), params);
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
