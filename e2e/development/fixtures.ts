import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { createScratchDatabase } from '@runclub/server/dev/database-server';
import getPort from 'get-port';
import { test as browserTest } from '../support/fixtures';
import { type NodeProcess, spawnNode } from '../support/node-process';

const DEV_ENTRY = fileURLToPath(new URL('../../apps/server/dev/main.ts', import.meta.url));

type DevServer = NodeProcess & { url: string };

interface DevelopmentFixtures {
  emptyDatabaseUrl: string;
  /** Runs what `npm run dev` runs, from a temporary directory, away from .env and the demo's media. */
  spawnDevServer: (databaseUrl: string) => Promise<DevServer>;
  /** Serves a newly seeded demo club. */
  devServer: DevServer;
}

export const test = browserTest.extend<DevelopmentFixtures>({
  // Each test starts a server of its own, in place of the in-process one.
  baseURL: ({}, provide) => provide(undefined),
  emptyDatabaseUrl: async ({}, provide) => {
    const database = await createScratchDatabase();
    await provide(database.url);
    await database.drop();
  },
  spawnDevServer: async ({}, provide) => {
    const directory = await mkdtemp(join(tmpdir(), 'runclub-dev-'));
    const processes: NodeProcess[] = [];
    await provide(async (databaseUrl) => {
      const port = await getPort({ host: '127.0.0.1' });
      const child = spawnNode(['--import', import.meta.resolve('tsx'), DEV_ENTRY], {
        cwd: directory,
        // Playwright sets FORCE_COLOR, which makes Node.js print a warning if NO_COLOR is set too.
        env: {
          ...process.env,
          FORCE_COLOR: undefined,
          DATABASE_URL: databaseUrl,
          PORT: String(port),
        },
      });
      processes.push(child);
      return { ...child, url: `http://localhost:${port}` };
    });
    await Promise.all(processes.map((child) => child.stop('SIGINT')));
    await rm(directory, { recursive: true });
  },
  devServer: async ({ emptyDatabaseUrl, spawnDevServer }, provide) => {
    const server = await spawnDevServer(emptyDatabaseUrl);
    await server.waitForOutput('Ctrl-C stops everything');
    await provide(server);
  },
});
