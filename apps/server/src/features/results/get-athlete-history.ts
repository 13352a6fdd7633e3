import type { Input } from '@runclub/contract';
import type { AthleteHistory } from '@runclub/contract/features/results';
import { getFiveKEquivalent } from '@runclub/domain/paces';
import { listRecords } from '@runclub/domain/records';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { CallerContext } from '../../context';
import { loadVisibleAthlete } from '../athletes/ownership';
import { selectAttendedPractices } from './store';

const RECENT_PRACTICE_COUNT = 5;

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
      sql<number>`(
        select count(*) from bookings where athlete_id = ${athleteId} and status = 'attended'
      )`.as('attendedCount'),
      jsonArrayFrom(selectAttendedPractices(db, athleteId).limit(RECENT_PRACTICE_COUNT)).as(
        'recentPractices',
      ),
    ])
    .executeTakeFirstOrThrow();

  const progress = results.map((result) => ({ ...result, fiveKSec: getFiveKEquivalent(result) }));
  return { athlete, records: listRecords(progress), progress, ...attendance };
}
