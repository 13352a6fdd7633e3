import { mkdir } from 'node:fs/promises';
import type { FastifyInstance } from 'fastify';
import { createApp } from './app';
import { createContext, type Dependencies } from './context';
import { migrateDatabase } from './db/migrate';
import { initializeClub } from './features/club/initialize-club';
import { startJobRunner } from './jobs/runner';
import { StartupError } from './settings';

/** Migrates, starts the job runner and builds the app. Closing the app stops all of it. */
export async function createServer(dependencies: Dependencies): Promise<FastifyInstance> {
  await mkdir(dependencies.settings.mediaDirectory, { recursive: true }).catch((error: Error) => {
    throw new StartupError(`MEDIA_DIR cannot be created: ${error.message}`);
  });
  await migrateDatabase(dependencies.db);
  await initializeClub(createContext(dependencies));

  const app = await createApp(dependencies);
  const stopJobRunner = await startJobRunner(dependencies);
  app.addHook('onClose', async () => {
    await stopJobRunner();
    await dependencies.db.destroy();
  });
  return app;
}

/** Listens until SIGINT or SIGTERM, then finishes the requests and jobs in flight. */
export async function listenUntilSignal(
  app: FastifyInstance,
  address: { host: string; port: number },
): Promise<void> {
  await app.listen({ host: address.host, port: address.port }).catch((error: Error) => {
    throw new StartupError(`Cannot listen on HOST and PORT: ${error.message}`);
  });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => void app.close());
  }
}

export function exitWithError(error: unknown): never {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
