import type { Input, Output } from '@runclub/contract';
import type { SeriesBookingResult } from '@runclub/contract/features/bookings';
import type { CallerContext } from '../../context';
import { NotFound } from '../../http/refusal';
import { assertOwnAthlete } from '../athletes/ownership';
import { selectUpcomingSeries } from '../practices/series';
import { attemptBooking } from './book';

/** Books in date order, so that a trial week starts with the earliest practice. */
export async function bookSeries(
  context: CallerContext,
  { practiceId, athleteId }: Input<'bookSeries'>,
): Promise<Output<'bookSeries'>> {
  assertOwnAthlete(context.caller, athleteId);
  const practices = await selectUpcomingSeries(context, practiceId).orderBy('starts_at').execute();
  if (practices.length === 0) throw new NotFound('series on the schedule');

  const results: SeriesBookingResult[] = [];
  for (const { id, date } of practices) {
    const refusal = await attemptBooking(context, { practiceId: id, athleteId });
    results.push({ practiceId: id, date, refusal });
  }
  return { results };
}
