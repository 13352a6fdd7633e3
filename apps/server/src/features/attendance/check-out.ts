import type { Input } from '@runclub/contract';
import { clampTapTime } from '@runclub/domain/attendance';
import { formatDay } from '@runclub/domain/date-format';
import { convertToClubTime } from '../../club-time';
import { type Context, runInTransaction } from '../../context';
import { collectStrings } from '../../db/expressions';
import { NotFound } from '../../http/refusal';
import { lockPractice } from '../bookings/store';
import { queueNotice } from '../notices/queue-notice';

/** An undone sign-out is announced too, since the guardians may have acted on the first notice. */
async function notifyGuardians(
  transaction: Context,
  mark: Input<'checkOut'>,
  tappedAt: Date,
): Promise<void> {
  const { db, settings } = transaction;
  const guardians = db
    .selectFrom('guardianships')
    .select('guardian_id')
    .where('athlete_id', '=', mark.athleteId);
  const { title, guardianIds } = await db
    .selectFrom('practices')
    .select(['title', collectStrings(guardians).as('guardianIds')])
    .where('id', '=', mark.practiceId)
    .executeTakeFirstOrThrow();
  if (guardianIds.length === 0) return;

  const { date, time } = convertToClubTime(tappedAt, settings.timeZone);
  await queueNotice(transaction, {
    kind: 'pickup',
    userIds: guardianIds,
    title: mark.checkedOut ? 'Your child was signed out' : 'Your child’s sign-out was undone',
    body: `${title}, ${formatDay(date)} at ${time}`,
    path: `/practices/${mark.practiceId}`,
  });
}

/** Keeps the mark with the latest tap time, so marks may repeat and arrive in any order. */
export async function checkOut(context: Context, mark: Input<'checkOut'>): Promise<void> {
  const tappedAt = clampTapTime(mark.at, context.now);
  const key = { practice_id: mark.practiceId, athlete_id: mark.athleteId };

  await runInTransaction(context, async (transaction) => {
    const { db } = transaction;
    await lockPractice(db, mark.practiceId);
    const booking = await db
      .selectFrom('bookings')
      .select(['attended', 'checked_out', 'check_out_marked_at'])
      .where((eb) => eb.and(key))
      .executeTakeFirst();
    if (!booking) throw new NotFound('booking');
    if (booking.check_out_marked_at && booking.check_out_marked_at > tappedAt) return;

    await db
      .updateTable('bookings')
      .set({ checked_out: mark.checkedOut, check_out_marked_at: tappedAt })
      .where((eb) => eb.and(key))
      .execute();
    if (booking.attended && booking.checked_out !== mark.checkedOut) {
      await notifyGuardians(transaction, mark, tappedAt);
    }
  });
}
