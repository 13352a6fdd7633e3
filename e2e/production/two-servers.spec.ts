import { readdir } from 'node:fs/promises';
import { expect } from '@playwright/test';
import type { ProductionServer } from '../support/deployment';
import { test as productionTest } from './fixtures';

const MIGRATIONS_DIRECTORY = new URL('../../apps/server/src/db/migrations/', import.meta.url);

const test = productionTest.extend<{ servers: ProductionServer[] }>({
  /** Started together, on an empty database. */
  servers: [
    async ({ deployment }, provide) =>
      provide(await Promise.all([deployment.startServer(), deployment.startServer()])),
    { auto: true },
  ],
});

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
