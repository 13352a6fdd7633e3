import { sql } from 'kysely';
import { expect, onTestFinished } from 'vitest';
import { connectClient } from '../src/db/connect';
import { enqueueJob } from '../src/jobs/job';
import { acquireRunnerLock, unlockOrphanedJobs } from '../src/jobs/runner-lock';
import { test } from './support/fixtures';

async function connectRunner(club, runnerId) {
  const lockClient = await connectClient(club.settings.databaseUrl);
  onTestFinished(() => lockClient.end());
  await acquireRunnerLock(lockClient, runnerId);
  return lockClient;
}

async function addLockedJob(club, runnerId) {
  await enqueueJob(club.db, { name: 'example' }, {}, { key: runnerId });
  await sql`
    update graphile_worker._private_jobs set locked_by = key, locked_at = now()
    where key = ${runnerId}`.execute(club.db);
}

test('unlocks only the jobs of a runner that holds no lock', async ({ club }) => {
  for (const runnerId of ['own', 'alive', 'killed']) await addLockedJob(club, runnerId);
  await connectRunner(club, 'alive');

  await unlockOrphanedJobs(await connectRunner(club, 'own'), 'own');

  const { rows } = await sql`
    select key from graphile_worker.jobs where locked_by is null`.execute(club.db);
  expect(rows).toEqual([{ key: 'killed' }]);
});
