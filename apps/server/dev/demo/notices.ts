import { subHours } from 'date-fns/subHours';
import type { Context } from '../../src/context';
import { createAnnouncement } from '../../src/features/notices/create-announcement';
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
}
