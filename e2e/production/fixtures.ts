import { addDays } from '@runclub/domain/calendar';
import { insertUser, type UserFields } from '@runclub/server/dev/factories';
import { runInTransaction } from '@runclub/server/src/context';
import { createSession } from '@runclub/server/src/features/accounts/sessions';
import { createPractice } from '@runclub/server/src/features/practices/create-practice';
import { enqueueJob } from '@runclub/server/src/jobs/job';
import { sendMailJob } from '@runclub/server/src/jobs/send-mail-job';
import { PRACTICE_FIELDS } from '@runclub/server/test/support/test-club';
import { sql } from 'kysely';
import { createDeployment, type Deployment } from '../support/deployment';
import { test as browserTest } from '../support/fixtures';
import { startDatabaseProxy } from './database-proxy';

/** Arranges and inspects records directly, once a server has migrated the database. */
function createRecords({ db, getContext }: Deployment) {
  let userCount = 0;

  /** A signed-in user; by default an active member on the full plan. */
  function addUser(fields: Partial<UserFields> = {}) {
    userCount += 1;
    const defaults = { email: `runner${userCount}@example.com`, name: `Runner ${userCount}` };
    return runInTransaction(getContext(), async (transaction) => {
      const user = await insertUser(transaction, { ...defaults, plan: 'full', ...fields });
      return { ...user, token: await createSession(transaction, user.id) };
    });
  }

  async function countRows(source) {
    const { rows } = await sql`select count(*) from ${source}`.execute(db);
    return rows[0].count;
  }

  return {
    addUser,
    addUsers: (count: number, fields = {}) =>
      Promise.all(Array.from({ length: count }, () => addUser(fields))),

    /** Returns the id of a practice a week from today. */
    async addPractice(fields = {}) {
      const context = getContext();
      const date = addDays(context.today, 7);
      const { practices } = await createPractice(context, { ...PRACTICE_FIELDS, date, ...fields });
      return practices[0].id;
    },

    enqueueMail: (user: { id: string }) =>
      enqueueJob(db, sendMailJob, { memberId: user.id, subject: 'Queued', text: 'Hello' }),

    async listBookedAthleteIds(practiceId: string) {
      const bookings = await db
        .selectFrom('bookings')
        .select('athlete_id')
        .where('practice_id', '=', practiceId)
        .where('status', '=', 'booked')
        .execute();
      return bookings.map((booking) => booking.athlete_id);
    },

    /** Blocks bookings of the practice, and returns the function that unblocks them. */
    async lockPractice(practiceId: string) {
      const transaction = await db.startTransaction().execute();
      await sql`select from practices where id = ${practiceId} for update`.execute(transaction);
      return () => transaction.rollback().execute();
    },

    countBlockedQueries: () =>
      countRows(
        sql`pg_stat_activity where datname = current_database() and wait_event = 'transactionid'`,
      ),
    countDueJobs: () => countRows(sql`graphile_worker.jobs where run_at <= now()`),
  };
}

interface ProductionFixtures {
  deployment: Deployment;
  records: ReturnType<typeof createRecords>;
  databaseProxy: Awaited<ReturnType<typeof startDatabaseProxy>>;
}

export const test = browserTest.extend<ProductionFixtures>({
  // Each test starts servers of its own, in place of the in-process one.
  baseURL: ({}, provide) => provide(undefined),
  deployment: async ({}, provide) => {
    const deployment = await createDeployment();
    await provide(deployment);
    await deployment.remove();
  },
  records: ({ deployment }, provide) => provide(createRecords(deployment)),
  databaseProxy: async ({ deployment }, provide) => {
    const proxy = await startDatabaseProxy(deployment.variables.DATABASE_URL);
    await provide(proxy);
    proxy.stop();
  },
});
