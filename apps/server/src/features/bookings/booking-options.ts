import type { BookingOption, PracticeSummary } from '@runclub/contract/features/practices';
import { checkCancellation, previewBooking } from '@runclub/domain/booking';
import { ATHLETE_KIND_BY_PROGRAM } from '@runclub/domain/practice';
import { type RawBuilder, sql } from 'kysely';
import type { CallerContext } from '../../context';
import { selectUpcomingSeries } from '../practices/series';
import { selectWaitlistPosition } from '../waitlist/store';
import { selectCandidates } from './candidates';
import { selectBookingStatus } from './store';

const SUSPENDED = { code: 'forbidden', message: 'Your account is suspended, so you can’t book' };

/** Whether the series has another upcoming practice that the `athletes` row in scope has not booked. */
function hasUnbookedSeries(context: CallerContext, practiceId: string): RawBuilder<boolean> {
  const status = selectBookingStatus(sql.ref('practices.id'), sql.ref('athletes.id'));
  const unbooked = selectUpcomingSeries(context, practiceId)
    .where('id', '<>', practiceId)
    .where('cancelled_at', 'is', null)
    .where(sql<boolean>`coalesce(${status}, 'cancelled') = 'cancelled'`);
  return sql`exists ${unbooked}`;
}

/** One option for each of the caller's athletes who belongs to the practice's program. */
export async function listBookingOptions(
  context: CallerContext,
  practice: PracticeSummary,
): Promise<BookingOption[]> {
  const { db, caller, now } = context;
  const rows = await selectCandidates(db, caller.athleteIds, caller.id)
    .select([
      'name',
      selectBookingStatus(practice.id, sql.ref('athletes.id')).as('status'),
      selectWaitlistPosition(practice.id, sql.ref('athletes.id')).as('waitlistPosition'),
      hasUnbookedSeries(context, practice.id).as('hasUnbookedSeries'),
    ])
    .where('kind', '=', ATHLETE_KIND_BY_PROGRAM[practice.program])
    .orderBy('birth_date')
    .orderBy('name')
    .execute();

  const startsAt = new Date(practice.startsAt);
  return rows.map((row): BookingOption => {
    const { athleteId, name, status } = row;
    const option = {
      athleteId,
      name,
      status,
      waitlistPosition: startsAt > now ? row.waitlistPosition : null,
      canBookSeries: row.hasUnbookedSeries && caller.permissions.book,
    };
    if (status !== null && status !== 'cancelled') {
      const refusal = checkCancellation({ status, startsAt }, now);
      return { ...option, action: 'cancel', refusal, startsTrial: false };
    }
    const { refusal, startsTrial } = previewBooking({ ...practice, startsAt }, row, now);
    return {
      ...option,
      action: 'book',
      refusal: caller.permissions.book ? refusal : SUSPENDED,
      startsTrial,
    };
  });
}
