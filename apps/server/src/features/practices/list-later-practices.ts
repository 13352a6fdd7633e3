import type { Output } from '@runclub/contract';
import { getScheduleEnd } from '@runclub/domain/practice';
import type { CallerContext } from '../../context';
import { selectPracticeSummaries } from './store';

export async function listLaterPractices({
  db,
  today,
}: CallerContext): Promise<Output<'listLaterPractices'>> {
  const practices = await selectPracticeSummaries(db)
    .where('date', '>', getScheduleEnd(today))
    .execute();
  return { practices };
}
