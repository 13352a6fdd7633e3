import { extname, relative, sep } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { NotFound } from './refusal';

/** Expo puts a content hash in the name of every file in these directories. */
const IMMUTABLE_DIRECTORIES = ['_expo', 'assets'];

/** Serves the exported web app. Any path that is not a file is a screen's address. */
export async function registerWebApp(app: FastifyInstance, webDirectory: string): Promise<void> {
  await app.register(fastifyStatic, {
    root: webDirectory,
    wildcard: false,
    preCompressed: true,
    cacheControl: false,
    setHeaders(reply, filePath) {
      const [directory = ''] = relative(webDirectory, filePath).split(sep);
      const isImmutable = IMMUTABLE_DIRECTORIES.includes(directory);
      reply.header(
        'cache-control',
        isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    },
  });

  app.get<{ Params: { '*': string } }>('/*', (request, reply) => {
    if (extname(request.params['*'])) throw new NotFound('file');
    return reply.sendFile('index.html');
  });
}
