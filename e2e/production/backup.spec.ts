import { execFile, spawnSync } from 'node:child_process';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect } from '@playwright/test';
import { seedEmptyDemoDatabase } from '@runclub/server/dev/demo-database';
import { downloadPhoto, inspectImage, uploadPhoto } from '@runclub/server/test/support/community';
import { sql } from 'kysely';
import { createDeployment, type Deployment } from '../support/deployment';
import { test as productionTest } from './fixtures';

const MANUAL = new URL('../../docs/backup.md', import.meta.url);

const test = productionTest.extend<{ replacement: Deployment }>({
  /** An empty database and no media directory, as on a new host. */
  replacement: async ({}, provide) => {
    const deployment = await createDeployment();
    await provide(deployment);
    await deployment.remove();
  },
});

async function hasCurrentClientPrograms({ db }: Deployment) {
  const { stdout } = spawnSync('pg_dump', ['--version'], { encoding: 'utf8' });
  const { rows } = await sql`show server_version`.execute(db);
  return Number(/\d+/.exec(stdout)) >= parseInt(rows[0].server_version);
}

/** Runs the shell block under one of the manual's headings. */
async function runManualSteps(heading: string, deployment: Deployment, variables = {}) {
  const [, section] = (await readFile(MANUAL, 'utf8')).split(`\n## ${heading}\n`);
  const [, script] = /```sh\n(.*?)```/s.exec(section);
  await promisify(execFile)('sh', ['-euc', script], {
    cwd: deployment.directory,
    env: { ...process.env, ...deployment.variables, ...variables },
  });
}

async function backUpAndRestore(source: Deployment, target: Deployment) {
  await runManualSteps('Back up', source);
  const backupName = (await readdir(source.directory)).find((name) => name.includes('backup'));
  await runManualSteps('Restore', target, { BACKUP_DIR: join(source.directory, backupName) });
}

async function readAllRows({ db }: Deployment) {
  const rowsByTable = {};
  for (const { schema, name } of await db.introspection.getTables()) {
    const { rows } = await sql`
      select entry::text from ${sql.id(schema, name)} as entry order by 1`.execute(db);
    rowsByTable[`${schema}.${name}`] = rows.map((row) => row.entry);
  }
  return rowsByTable;
}

test.beforeEach(async ({ deployment }) => {
  test.skip(
    !(await hasCurrentClientPrograms(deployment)),
    'pg_dump is missing, or older than the PostgreSQL server',
  );
});

test('a restore returns every row of every table', async ({ deployment, replacement }) => {
  const server = await deployment.startServer();
  await server.stop('SIGTERM');
  await seedEmptyDemoDatabase(deployment.getContext());
  const originalRows = await readAllRows(deployment);

  await backUpAndRestore(deployment, replacement);

  expect(originalRows['public.bookings']).not.toEqual([]);
  expect(await readAllRows(replacement)).toEqual(originalRows);
});

test('a member sees her photo after a running club is backed up and restored', async ({
  deployment,
  replacement,
  records,
}) => {
  const server = await deployment.startServer();
  const user = await records.addUser();
  const photo = await uploadPhoto(server, user);
  await server.call(user, 'createPost', { text: 'Race day', photoIds: [photo.id] });

  await backUpAndRestore(deployment, replacement);

  const restoredServer = await replacement.startServer();
  const { posts } = await restoredServer.call(user, 'wall');
  const restoredPhoto = await downloadPhoto(restoredServer, posts[0].photos[0].url);
  expect(await inspectImage(restoredPhoto)).toMatchObject({ width: photo.width });
  expect(restoredPhoto).toEqual(await downloadPhoto(server, photo.url));
});
