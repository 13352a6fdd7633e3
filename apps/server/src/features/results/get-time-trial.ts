import type { Input, Output } from '@runclub/contract';
import { isNewRecord } from '@runclub/domain/records';
import type { Context } from '../../context';
import { selectPreviousBest } from './store';

export async function getTimeTrial(
  { db }: Context,
  { practiceId }: Input<'getTimeTrial'>,
): Promise<Output<'getTimeTrial'>> {
  const rows = await db
    .selectFrom('results')
    .select([
      'athlete_id as athleteId',
      'distance',
      'time_sec as timeSec',
      'date',
      selectPreviousBest().as('previousBestSec'),
    ])
    .where('practice_id', '=', practiceId)
    .orderBy('time_sec')
    .execute();
  return {
    results: rows.map(({ previousBestSec, ...result }) => ({
      ...result,
      isNewRecord: isNewRecord(result.timeSec, previousBestSec),
    })),
  };
}
