import { addDays } from '@runclub/domain/calendar';
import { formatPracticeLabel, isReminderDue } from '@runclub/domain/practice-notices';
import { convertToClubTime } from '../../club-time';
import { type Context, runInTransaction } from '../../context';
import type { Job } from '../../jobs/job';
import { lockSeries } from '../practices/series';
import { NOTICE_PRACTICE_COLUMNS } from '../practices/store';
import { queuePracticeNotice } from './practice-notices';

async function remindBookedAthletes(transaction: Context, practiceId: string): Promise<void> {
  const { db, today } = transaction;
  const { selected: practice } = await lockSeries(db, practiceId);
  const bookings = await db
    .updateTable('bookings')
    .set({ reminded_for: practice.startsAt })
    .where('practice_id', '=', practiceId)
    .where('status', '=', 'booked')
    .where('reminded_for', 'is distinct from', practice.startsAt)
    .returning('athlete_id')
    .execute();
  await queuePracticeNotice(
    transaction,
    { practiceId, athleteIds: bookings.map((booking) => booking.athlete_id) },
    {
      kind: 'reminder',
      title: 'Practice coming up',
      body: `${formatPracticeLabel(practice, today)} at ${practice.locationText}`,
      expiresAt: practice.startsAt,
    },
  );
}

export const sendRemindersJob: Job = {
  name: 'sendReminders',
  cron: '*/5 * * * *',
  async run(context) {
    const { db, now, today, settings } = context;
    const clock = { now, ...convertToClubTime(now, settings.timeZone) };
    const practices = await db
      .selectFrom('practices')
      .select(NOTICE_PRACTICE_COLUMNS)
      .where('date', '>=', today)
      .where('date', '<=', addDays(today, 1))
      .execute();
    for (const { id } of practices.filter((practice) => isReminderDue(practice, clock))) {
      await runInTransaction(context, (transaction) => remindBookedAthletes(transaction, id));
    }
  },
};
