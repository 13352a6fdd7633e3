import type { Input, Output } from '@runclub/contract';
import type { CallerContext } from '../../context';
import { loadVisibleAthlete } from '../athletes/ownership';
import { selectPracticeHistory } from './store';

export async function listAttendedPractices(
  context: CallerContext,
  { athleteId }: Input<'listAttendedPractices'>,
): Promise<Output<'listAttendedPractices'>> {
  const athlete = await loadVisibleAthlete(context, athleteId);
  const practices = await selectPracticeHistory(context.db)
    .innerJoin('bookings', 'bookings.practice_id', 'practices.id')
    .where('athlete_id', '=', athlete.id)
    .where('status', '=', 'attended')
    .execute();
  return { practices };
}
