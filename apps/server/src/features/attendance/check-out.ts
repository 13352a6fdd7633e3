import type { Input } from '@runclub/contract';
import { clampTapTime } from '@runclub/domain/attendance';
import { formatDay } from '@runclub/domain/date-format';
import { convertToClubTime } from '../../club-time';
import { type Context, runInTransaction } from '../../context';
import { NotFound } from '../../http/refusal';
import { lockPractices } from '../bookings/locks';
import { queuePracticeNotice } from '../notices/practice-notices';

/** An undone sign-out is announced too, since the guardians may have acted on the first notice. */
function notifyGuardians(
  transaction: Context,
  mark: Input<'checkOut'>,
  practiceTitle: string,
  tappedAt: Date,
): Promise<void> {
  const { date, time } = convertToClubTime(tappedAt, transaction.settings.timeZone);
  return queuePracticeNotice(
    transaction,
    { practiceId: mark.practiceId, athleteIds: [mark.athleteId] },
    {
      kind: 'pickup',
      title: mark.checkedOut ? 'Your child was signed out' : 'Your child’s sign-out was undone',
      body: `${practiceTitle}, ${formatDay(date)} at ${time}`,
    },
  );
}

/** Keeps the mark with the latest tap time, so marks may repeat and arrive in any order. */
export async function checkOut(context: Context, mark: Input<'checkOut'>): Promise<void> {
  const tappedAt = clampTapTime(mark.at, context.now);
  const key = { practice_id: mark.practiceId, athlete_id: mark.athleteId };

  await runInTransaction(context, async (transaction) => {
    const { db } = transaction;
    await lockPractices(db, [mark.practiceId]);
    const booking = await db
      .selectFrom('bookings')
      .innerJoin('practices', 'practices.id', 'bookings.practice_id')
      .select(['title', 'program', 'attended', 'checked_out', 'check_out_marked_at'])
      .where((eb) => eb.and(key))
      .executeTakeFirst();
    if (!booking) throw new NotFound('booking');
    if (booking.check_out_marked_at && booking.check_out_marked_at > tappedAt) return;

    await db
      .updateTable('bookings')
      .set({ checked_out: mark.checkedOut, check_out_marked_at: tappedAt })
      .where((eb) => eb.and(key))
      .execute();
    if (
      booking.program === 'youth' &&
      booking.attended &&
      booking.checked_out !== mark.checkedOut
    ) {
      await notifyGuardians(transaction, mark, booking.title, tappedAt);
    }
  });
}
