import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { FunctionName, Input } from '@runclub/contract';
import { callFunction } from '@runclub/contract/client';
import { createScratchDatabase } from '@runclub/server/dev/database-server';
import { createLocalMailer } from '@runclub/server/dev/local-mailer';
import { systemClock } from '@runclub/server/integrations/system-clock';
import { createContext } from '@runclub/server/src/context';
import { openDatabase } from '@runclub/server/src/db/database';
import { createLogger } from '@runclub/server/src/log';
import { coreVariables, createSettings, parseVariables } from '@runclub/server/src/settings';
import { startSmtpServer } from '@runclub/server/test/support/smtp-server';
import getPort from 'get-port';
import manifest from '../../package.json' with { type: 'json' };
import { type NodeProcess, spawnNode } from './node-process';

const SERVER_BUNDLE = fileURLToPath(new URL('../../apps/server/dist/main.js', import.meta.url));
/** The options with which `npm start` runs Node.js. */
const NODE_OPTIONS = manifest.scripts.start.split(' ').filter((word) => word.startsWith('--'));

export type Deployment = Awaited<ReturnType<typeof createDeployment>>;
export type ProductionServer = Awaited<ReturnType<Deployment['startServer']>>;

/** What the production build needs: an empty database, an SMTP server and a media directory. */
export async function createDeployment() {
  const database = await createScratchDatabase();
  const smtp = await startSmtpServer();
  // Also the working directory, so that the server finds no .env file.
  const directory = await mkdtemp(join(tmpdir(), 'runclub-deployment-'));
  const variables = {
    DATABASE_URL: database.url,
    PUBLIC_URL: 'http://127.0.0.1',
    SESSION_SECRET: 'a-session-secret-that-only-tests-use',
    SMTP_URL: smtp.url,
    MAIL_FROM: 'Run Club <club@example.com>',
    ADMIN_EMAIL: 'founder@example.com',
    CLUB_TIME_ZONE: 'America/New_York',
    MEDIA_DIR: join(directory, 'media'),
  };
  const db = openDatabase(database.url);
  const dependencies = {
    db,
    log: createLogger(),
    settings: createSettings(parseVariables(coreVariables, variables)),
    ports: { clock: systemClock, mailer: createLocalMailer(), payments: null, push: null },
  };
  const processes: NodeProcess[] = [];

  /** An override of `undefined` unsets the variable. */
  function spawnServer(overrides: NodeJS.ProcessEnv) {
    const child = spawnNode([...NODE_OPTIONS, SERVER_BUNDLE], {
      cwd: directory,
      env: { ...variables, ...overrides },
    });
    processes.push(child);
    return child;
  }

  return {
    db,
    directory,
    smtp,
    variables,
    spawnServer,
    /** For arranging records directly, once the database is migrated. */
    getContext: () => createContext(dependencies),

    async startServer(overrides: NodeJS.ProcessEnv = {}) {
      const port = await getPort({ host: '127.0.0.1' });
      const url = `http://127.0.0.1:${port}`;
      const child = spawnServer({ PORT: String(port), PUBLIC_URL: url, ...overrides });
      await child.waitForOutput('Listening on');
      return {
        ...child,
        url,
        call: <Name extends FunctionName>(
          caller: { token: string } | null,
          name: Name,
          input = {} as Input<Name>,
        ) => callFunction(url, name, input, caller?.token ?? null),
      };
    },

    async remove() {
      await Promise.all(processes.map((child) => child.stop('SIGKILL')));
      await smtp.stop();
      await db.destroy();
      await database.drop();
      await rm(directory, { recursive: true });
    },
  };
}
