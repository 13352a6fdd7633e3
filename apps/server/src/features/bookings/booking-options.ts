import type { BookingOption, PracticeSummary } from '@runclub/contract/features/practices';
import { checkCancellation, decideBooking } from '@runclub/domain/booking';
import { ATHLETE_KIND_BY_PROGRAM } from '@runclub/domain/practice';
import type { CallerContext } from '../../context';
import { selectCandidates } from './candidates';

/** One option for each of the caller's athletes who belongs to the practice's program. */
export async function listBookingOptions(
  { db, caller, now }: CallerContext,
  practice: PracticeSummary,
): Promise<BookingOption[]> {
  const candidates = await selectCandidates(db, caller.athleteIds, caller.id)
    .select((eb) => [
      'name',
      eb
        .selectFrom('bookings')
        .select('status')
        .where('practice_id', '=', practice.id)
        .whereRef('athlete_id', '=', 'athletes.id')
        .as('status'),
    ])
    .where('kind', '=', ATHLETE_KIND_BY_PROGRAM[practice.program])
    .orderBy('birth_date')
    .orderBy('name')
    .execute();

  const startsAt = new Date(practice.startsAt);
  return candidates.map((candidate) => {
    const { athleteId, name, status } = candidate;
    if (status === null || status === 'cancelled') {
      const { refusal } = decideBooking({ ...practice, startsAt }, candidate, now);
      return { athleteId, name, status, action: 'book', refusal };
    }
    const refusal = checkCancellation({ status, startsAt }, now);
    return { athleteId, name, status, action: 'cancel', refusal };
  });
}
