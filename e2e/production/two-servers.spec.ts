import { readdir } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { startStripeServer, type StripeServer } from '@runclub/server/test/support/stripe-server';
import { sql } from 'kysely';
import type { ProductionServer } from '../support/deployment';
import { test as productionTest } from './fixtures';

const MIGRATIONS_DIRECTORY = new URL('../../apps/server/src/db/migrations/', import.meta.url);

const test = productionTest.extend<{ stripe: StripeServer; servers: ProductionServer[] }>({
  stripe: async ({}, provide) => {
    const stripe = await startStripeServer();
    await provide(stripe);
    await stripe.stop();
  },
  /** Started together, on an empty database. */
  servers: [
    async ({ deployment, stripe }, provide) => provide(await startTwoServers(deployment, stripe)),
    { auto: true },
  ],
});

function startTwoServers(deployment, { variables }) {
  return Promise.all([deployment.startServer(variables), deployment.startServer(variables)]);
}

/** Counts the calls by their refusal code, or as `ok`. */
async function countOutcomes(calls: Promise<unknown>[]) {
  const counts = {};
  for (const { reason } of await Promise.allSettled(calls)) {
    const outcome = reason?.code ?? 'ok';
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

test('each migration is applied once', async ({ deployment }) => {
  const applied = await deployment.db.selectFrom('kysely_migration').select('name').execute();

  expect(applied.map(({ name }) => name).sort()).toEqual(await readdir(MIGRATIONS_DIRECTORY));
});

test('each job runs once', async ({ deployment, records }) => {
  const users = await records.addUsers(20);

  await Promise.all(users.map(records.enqueueMail));

  await expect.poll(records.countDueJobs).toBe(0);
  expect(deployment.smtp.mails.flatMap((mail) => mail.recipients).sort()).toEqual(
    users.map((user) => user.email).sort(),
  );
});

test('each renewal that fell due during downtime is charged once', async ({
  deployment,
  records,
  servers,
  stripe,
}) => {
  const { db, today } = deployment.getContext();
  await Promise.all(servers.map((server) => server.stop('SIGTERM')));
  const users = await records.addUsers(20, { renewsOn: today });
  await db.insertInto('prices').values({ plan: 'full', amount: 3000, period_months: 1 }).execute();
  await sql`
    update memberships
    set customer_ref = member_id, method_ref = 'pm_visa', method_label = 'Visa 4242'`.execute(db);

  const restartedServers = await startTwoServers(deployment, stripe);
  const listUnrenewed = () =>
    db.selectFrom('memberships').select('id').where('renews_on', '=', today).execute();
  await expect.poll(listUnrenewed).toEqual([]);
  // Waits for the renewal job that the other server may still be running.
  await Promise.all(restartedServers.map((server) => server.stop('SIGTERM')));

  expect(stripe.intents.map((intent) => intent.customer).sort()).toEqual(
    users.map((user) => user.id).sort(),
  );
});

test('a rush through both servers fills a practice exactly', async ({ servers, records }) => {
  const practiceId = await records.addPractice({ capacity: 40 });
  const users = await records.addUsers(120);

  const bookings = users.map((user, index) =>
    servers[index % 2].call(user, 'book', { practiceId, athleteId: user.athleteId }),
  );

  expect(await countOutcomes(bookings)).toEqual({ ok: 40, practiceFull: 80 });
  expect(await records.listBookedAthleteIds(practiceId)).toHaveLength(40);
});

test('the servers share an address’s limit on codes', async ({ servers, records }) => {
  const { email } = await records.addUser();

  const requests = Array.from({ length: 8 }, (_, index) =>
    servers[index % 2].call(null, 'requestCode', { email }),
  );

  expect(await countOutcomes(requests)).toEqual({ ok: 3, rateLimited: 5 });
});
