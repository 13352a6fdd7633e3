import { mkdir } from 'node:fs/promises';
import type { FastifyInstance } from 'fastify';
import { createApp } from './app';
import { createContext, type Dependencies } from './context';
import { migrateDatabase } from './db/migrate';
import { initializeClub } from './features/club/initialize-club';
import { applyTimeZone } from './features/practices/apply-time-zone';
import { registerConnectionDraining } from './http/connection-draining';
import { startJobRunner } from './jobs/runner';
import { StartupError } from './settings';

/** Below the 30 seconds after which process managers commonly send SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 25_000;

/** Migrates and builds the app. Jobs run while the app listens, and closing it stops everything. */
export async function createServer(dependencies: Dependencies): Promise<FastifyInstance> {
  const { db, settings } = dependencies;
  await mkdir(settings.mediaDirectory, { recursive: true }).catch((error: Error) => {
    throw new StartupError(`MEDIA_DIR cannot be created: ${error.message}`);
  });
  await migrateDatabase(settings.databaseUrl);
  const context = createContext(dependencies);
  await initializeClub(context);
  await applyTimeZone(context);

  const app = await createApp(dependencies);
  registerConnectionDraining(app);

  let stopJobRunner: (() => Promise<void>) | undefined;
  app.addHook('onListen', (done) => {
    stopJobRunner = startJobRunner(dependencies);
    done();
  });
  app.addHook('onClose', async () => {
    await stopJobRunner?.();
    await db.destroy();
  });
  return app;
}

export function exitWithError(error: unknown): never {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}

function closeServer(app: FastifyInstance): void {
  setTimeout(() => {
    app.log.error(
      `Requests or jobs were still running after ${SHUTDOWN_TIMEOUT_MS} ms of shutdown`,
    );
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
  app.close().catch(exitWithError);
}

/** Listens until SIGINT or SIGTERM, then finishes the requests and jobs in flight. */
export async function listenUntilSignal(
  app: FastifyInstance,
  address: { host: string; port: number },
): Promise<void> {
  await app.listen({ host: address.host, port: address.port }).catch((error: Error) => {
    throw new StartupError(`Cannot listen on HOST and PORT: ${error.message}`);
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => closeServer(app));
}
