import type { Input, Output } from '@runclub/contract';
import type { CallerContext } from '../../context';
import { loadVisibleAthlete } from '../athletes/ownership';
import { selectAttendedPractices } from './attendance';

const PAGE_SIZE = 30;

export async function listAttendedPractices(
  context: CallerContext,
  { athleteId, cursor }: Input<'listAttendedPractices'>,
): Promise<Output<'listAttendedPractices'>> {
  const athlete = await loadVisibleAthlete(context, athleteId);
  const offset = Number(cursor ?? 0);
  const page = { offset, limit: PAGE_SIZE };
  const practices = await selectAttendedPractices(context, athlete.id, page).execute();
  const nextCursor = practices.length === PAGE_SIZE ? String(offset + PAGE_SIZE) : null;
  return { practices, nextCursor };
}
