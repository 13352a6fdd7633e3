import type { Input } from '@runclub/contract';
import type { AthleteHistory } from '@runclub/contract/features/results';
import { getFiveKEquivalent } from '@runclub/domain/paces';
import { listRecords } from '@runclub/domain/records';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { CallerContext } from '../../context';
import { loadVisibleAthlete } from '../athletes/ownership';
import { selectAttendedCount, selectAttendedPractices } from './attendance';

const RECENT_PAGE = { offset: 0, limit: 5 };

export async function getAthleteHistory(
  context: CallerContext,
  { athleteId }: Input<'athleteHistory'>,
): Promise<AthleteHistory> {
  const { db } = context;
  const athlete = await loadVisibleAthlete(context, athleteId);
  const { results, ...attendance } = await db
    .selectNoFrom([
      jsonArrayFrom(
        db
          .selectFrom('results')
          .select(['id', 'distance', 'time_sec as timeSec', 'date', 'source'])
          .where('athlete_id', '=', athleteId)
          .orderBy('date')
          .orderBy('sequence_number'),
      ).as('results'),
      selectAttendedCount(athleteId).as('attendedCount'),
      jsonArrayFrom(selectAttendedPractices(context, athleteId, RECENT_PAGE)).as('recentPractices'),
    ])
    .executeTakeFirstOrThrow();

  const progress = results.map((result) => ({ ...result, fiveKSec: getFiveKEquivalent(result) }));
  return { athlete, records: listRecords(progress), progress, ...attendance };
}
