import { subHours } from 'date-fns/subHours';
import { sql } from 'kysely';
import type { Context } from '../../src/context';
import { createAnnouncement } from '../../src/features/notices/create-announcement';
import { deliverNoticesJob } from '../../src/features/notices/delivery-jobs';
import type { DemoPeople } from './people';

export async function seedNotices(context: Context, { admin, coach }: DemoPeople): Promise<void> {
  const { db, now, today } = context;
  await createAnnouncement(
    { ...context, caller: admin, now: subHours(now, 50) },
    { text: 'Club singlets have arrived. Pick yours up at any track night this month.' },
  );

  const youthPractice = await db
    .selectFrom('practices')
    .select('id')
    .where('program', '=', 'youth')
    .where('date', '>', today)
    .orderBy('date')
    .executeTakeFirstOrThrow();
  await createAnnouncement(
    { ...context, caller: coach, now: subHours(now, 26) },
    {
      practiceId: youthPractice.id,
      text: 'The meadow is muddy, so pack dry socks. Pick-up is at the east parking lot.',
    },
  );

  // These are days old, and mailing them now would bury the dev server's instructions.
  const jobIds = sql`array(
    select id from graphile_worker.jobs where task_identifier = ${deliverNoticesJob.name})`;
  await sql`select from graphile_worker.complete_jobs(${jobIds})`.execute(db);
}
