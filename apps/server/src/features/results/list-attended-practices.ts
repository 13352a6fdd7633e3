import type { Input, Output } from '@runclub/contract';
import type { CallerContext } from '../../context';
import { loadVisibleAthlete } from '../athletes/ownership';
import { selectAttendedPractices } from './store';

export async function listAttendedPractices(
  context: CallerContext,
  { athleteId }: Input<'listAttendedPractices'>,
): Promise<Output<'listAttendedPractices'>> {
  const athlete = await loadVisibleAthlete(context, athleteId);
  return { practices: await selectAttendedPractices(context.db, athlete.id).execute() };
}
