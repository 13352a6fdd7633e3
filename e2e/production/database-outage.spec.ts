import { expect } from '@playwright/test';
import { sql } from 'kysely';
import type { ProductionServer } from '../support/deployment';
import { test as productionTest } from './fixtures';

const UNAVAILABLE = {
  status: 503,
  code: 'unavailable',
  message: 'The club’s database is unavailable. Try again in a moment.',
};

const test = productionTest.extend<{ server: ProductionServer }>({
  server: async ({ deployment, databaseProxy }, provide) =>
    provide(await deployment.startServer({ DATABASE_URL: databaseProxy.url })),
});

async function getHealthStatus(server) {
  return (await fetch(`${server.url}/health`)).status;
}

test('functions and the health check answer 503', async ({ server, databaseProxy, records }) => {
  const user = await records.addUser();
  await server.call(user, 'schedule');

  databaseProxy.disconnect();

  await expect(server.call(user, 'schedule')).rejects.toMatchObject(UNAVAILABLE);
  expect(await getHealthStatus(server)).toBe(503);
});

test('the server recovers by itself', async ({ server, databaseProxy, records }) => {
  const user = await records.addUser();
  const practiceId = await records.addPractice();
  databaseProxy.disconnect();
  await expect.poll(() => getHealthStatus(server)).toBe(503);

  databaseProxy.reconnect();

  await expect.poll(() => getHealthStatus(server)).toBe(200);
  await server.call(user, 'book', { practiceId, athleteId: user.athleteId });
  expect(await records.listBookedAthleteIds(practiceId)).toEqual([user.athleteId]);
});

test('a transaction that PostgreSQL terminates answers 503', async ({
  server,
  deployment,
  records,
}) => {
  const user = await records.addUser();
  const practiceId = await records.addPractice();
  const unlockPractice = await records.lockPractice(practiceId);
  const refusal = server
    .call(user, 'book', { practiceId, athleteId: user.athleteId })
    .catch((error) => error);
  await expect.poll(records.countBlockedQueries).toBe(1);

  await sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and wait_event = 'transactionid'`.execute(deployment.db);
  await unlockPractice();

  expect(await refusal).toMatchObject(UNAVAILABLE);
});

test('a job queued during an outage runs after it', async ({
  server,
  deployment,
  databaseProxy,
  records,
}) => {
  databaseProxy.disconnect();
  await expect.poll(server.getOutput).toContain('The job runner failed');
  await records.enqueueMail(await records.addUser());

  databaseProxy.reconnect();

  await expect.poll(() => deployment.smtp.mails).toHaveLength(1);
});

test('the queue drains after a job ended during an outage', async ({
  server,
  deployment,
  databaseProxy,
  records,
}) => {
  const { smtp } = deployment;
  smtp.pause();
  await records.enqueueMail(await records.addUser());
  await expect.poll(smtp.countWaitingClients).toBe(1);

  databaseProxy.disconnect();
  smtp.resume();
  await expect.poll(server.getOutput).toContain('Failed to complete jobs');
  databaseProxy.reconnect();

  await expect.poll(records.countDueJobs).toBe(0);
});

test('SIGTERM stops the server during an outage', async ({ server, databaseProxy }) => {
  databaseProxy.disconnect();
  await expect.poll(() => getHealthStatus(server)).toBe(503);

  expect(await server.stop('SIGTERM')).toBe(0);
});
