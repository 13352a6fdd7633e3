import type { Input, Output } from '@runclub/contract';
import { PAST_PRACTICES_DAY_COUNT } from '@runclub/domain/attendance';
import { addDays } from '@runclub/domain/calendar';
import type { Context } from '../../context';
import { selectPracticeSummaries } from '../practices/store';

export async function listPastPractices(
  { db }: Context,
  { before }: Input<'listPastPractices'>,
): Promise<Output<'listPastPractices'>> {
  const practices = await selectPracticeSummaries(db)
    .select('attended_count as attendedCount')
    .where('date', '>=', addDays(before, -PAST_PRACTICES_DAY_COUNT))
    .where('date', '<', before)
    .execute();
  return { practices: practices.toReversed() };
}
