import compress from '@fastify/compress';
import Fastify, { type FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { Dependencies } from './context';
import { registerFeatureRoutes } from './features/routes';
import { registerDispatcher } from './http/dispatcher';
import { handleError } from './http/error-handler';
import { NotFound } from './http/refusal';
import { registerSecurityHeaders } from './http/security-headers';

/** Everyday responses are smaller, and compressing them costs more time than it saves. */
const COMPRESSION_THRESHOLD_BYTES = 32 * 1024;

export async function createApp(dependencies: Dependencies): Promise<FastifyInstance> {
  const { db, log, settings } = dependencies;
  const app = Fastify({
    loggerInstance: log,
    trustProxy: settings.trustedProxies,
    // The dispatcher copies only declared keys, so these are unknown keys like any other.
    onProtoPoisoning: 'ignore',
    onConstructorPoisoning: 'ignore',
  });

  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw new NotFound('page');
  });
  registerSecurityHeaders(app, settings);
  await app.register(compress, {
    threshold: COMPRESSION_THRESHOLD_BYTES,
    globalDecompression: false,
  });

  app.get('/health', async () => {
    await sql`select 1`.execute(db);
    return { status: 'ok' };
  });
  registerDispatcher(app, dependencies);
  await registerFeatureRoutes(app, dependencies);
  app.all('/api/*', () => {
    throw new NotFound('function');
  });
  return app;
}
