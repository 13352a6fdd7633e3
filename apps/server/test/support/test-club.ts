import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import type { Input } from '@runclub/contract';
import type { FastifyInstance } from 'fastify';
import { runOnce } from 'graphile-worker';
import { sql } from 'kysely';
import {
  type ChildFields,
  insertChild,
  insertUser,
  insertWorkout,
  type UserFields,
  type WorkoutFields,
} from '../../dev/factories';
import { createLocalMailer } from '../../dev/local-mailer';
import { registerLocalPaymentPage } from '../../dev/local-payment-page';
import { createLocalPayments } from '../../dev/local-payments';
import { createLocalPushSender } from '../../dev/local-push-sender';
import { createApp } from '../../src/app';
import { createContext, runInTransaction } from '../../src/context';
import { createPool } from '../../src/db/connect';
import { enrollMembers, type NewMember } from '../../src/features/accounts/enroll-members';
import { createSession } from '../../src/features/accounts/sessions';
import { initializeClub } from '../../src/features/club/initialize-club';
import { createPractice } from '../../src/features/practices/create-practice';
import { createRunnerOptions } from '../../src/jobs/runner';
import { createLogger } from '../../src/log';
import type { Ports } from '../../src/ports';
import type { Settings } from '../../src/settings';
import { createTestClient } from './test-client';
import { TestClock } from './test-clock';
import type { TestDatabase } from './test-database';

export type TestClub = Awaited<ReturnType<typeof startTestClub>>;
export type TestUser = Awaited<ReturnType<TestClub['addUser']>>;

interface TestClubOptions {
  /** Replaces some of the local ports. */
  ports?: Partial<Ports>;
  configureApp?: (app: FastifyInstance) => Promise<void>;
}

/** The real server on loopback, with an empty club in New York and local ports. */
export async function startTestClub(database: TestDatabase, options: TestClubOptions = {}) {
  const { db } = database;
  const clock = new TestClock();
  const mailer = createLocalMailer();
  const settings: Settings = {
    databaseUrl: database.url,
    host: '127.0.0.1',
    port: 0,
    publicUrl: 'http://127.0.0.1',
    sessionSecret: 'a-session-secret-that-only-tests-use',
    adminEmail: 'founder@example.com',
    timeZone: 'America/New_York',
    mediaDirectory: await mkdtemp(join(tmpdir(), 'runclub-media-')),
    trustedProxies: 'loopback',
  };
  const logLines: string[] = [];
  const log = createLogger({ write: (line) => logLines.push(line) });
  const payments = createLocalPayments(settings);
  const push = createLocalPushSender();
  const ports = { clock, mailer, payments, push, ...options.ports };
  const dependencies = { db, settings, log, ports };
  const getContext = () => createContext(dependencies);

  await database.clear();
  await initializeClub(getContext());
  const app = await createApp(dependencies);
  registerLocalPaymentPage(app, payments);
  await options.configureApp?.(app);
  const url = await app.listen({ host: settings.host, port: settings.port });
  settings.publicUrl = url;

  let userCount = 0;

  return {
    url,
    db,
    clock,
    mailer,
    payments,
    push,
    settings,
    logLines,
    getContext,
    signedOut: createTestClient(url, null),

    /** A signed-in user; by default an active member on the full plan. */
    async addUser(fields: Partial<UserFields> = {}) {
      userCount += 1;
      const defaults = { email: `runner${userCount}@example.com`, name: `Runner ${userCount}` };
      const user = await runInTransaction(getContext(), (transaction) =>
        insertUser(transaction, { ...defaults, plan: 'full', ...fields }),
      );
      return { ...user, ...createTestClient(url, await createSession(getContext(), user.id)) };
    },

    async addUnclaimedMember(fields: Partial<NewMember> = {}) {
      const defaults = { email: 'user@example.com', name: 'Sam Rivera', plan: 'full' } as const;
      const [member] = await enrollMembers(getContext(), [{ ...defaults, ...fields }]);
      return member;
    },

    /** Returns the athlete's id. */
    addChild(guardian: { id: string }, fields: Partial<ChildFields> = {}) {
      const defaults = {
        name: 'Mia Lund',
        birthDate: '2016-05-04',
        emergencyPhone: '212 555 0100',
      };
      return runInTransaction(getContext(), (transaction) =>
        insertChild(transaction, guardian.id, { ...defaults, ...fields }),
      );
    },

    /** Returns the practice's id. By default it is for adults, on Tue 9 March 2027 at 18:00. */
    async addPractice(fields: Partial<Input<'createPractice'>> = {}) {
      const { practices } = await createPractice(getContext(), { ...PRACTICE_FIELDS, ...fields });
      return practices[0].id;
    },

    /** Returns the workout's id. */
    addWorkout: (fields: Partial<WorkoutFields> = {}) =>
      insertWorkout(getContext(), { ...WORKOUT_FIELDS, date: getContext().today, ...fields }),

    async suspendUser(user: { id: string }) {
      await db
        .updateTable('users')
        .set({ suspension_reason: 'Spam' })
        .where('id', '=', user.id)
        .execute();
    },

    /** The sign-in code in the latest mail to `email`. */
    readCode: (email: string) =>
      /\d{6}/.exec(mailer.sent.findLast((mail) => mail.to === email).text)[0],

    /** Runs every queued job now, including delayed jobs and retries. */
    async runQueuedJobs() {
      await sql`select from graphile_worker.reschedule_jobs(
        array(select id from graphile_worker.jobs), run_at := now())`.execute(db);
      const pgPool = createPool(database.url, { max: 2 });
      await runOnce({ ...createRunnerOptions(dependencies), pgPool });
      // runOnce resolves before the last job's outcome is stored.
      const lockedJobs = sql`select from graphile_worker.jobs where locked_by is not null`;
      while ((await lockedJobs.execute(db)).rows.length > 0) await setTimeout(5);
      await pgPool.end();
    },

    async stop() {
      const closing = app.close();
      app.server.closeAllConnections();
      await closing;
      await rm(settings.mediaDirectory, { recursive: true });
    },
  };
}

export const PRACTICE_FIELDS: Input<'createPractice'> = {
  title: 'Track night',
  program: 'adult',
  date: '2027-03-09',
  time: '18:00',
  durationMin: 90,
  locationText: 'Riverside Stadium',
  capacity: 20,
};

const WORKOUT_FIELDS: Omit<WorkoutFields, 'date'> = {
  title: 'Tempo and 400s',
  steps: [
    { type: 'warmup', reps: 1, distanceM: null, durationSec: 600, zone: 'easy' },
    { type: 'run', reps: 1, distanceM: 2000, durationSec: null, zone: 'tempo' },
    { type: 'run', reps: 6, distanceM: 400, durationSec: null, zone: 'interval' },
    { type: 'rest', reps: 1, distanceM: null, durationSec: 90, zone: 'easy' },
  ],
};
