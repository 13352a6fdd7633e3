import type { Input } from '@runclub/contract';
import type { AthleteHistory, AttendedPractice } from '@runclub/contract/features/results';
import { getFiveKEquivalent } from '@runclub/domain/paces';
import { listRecords } from '@runclub/domain/records';
import { type RawBuilder, sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { CallerContext, Context } from '../../context';
import { loadVisibleAthlete } from '../athletes/ownership';
import { selectPracticeHistory } from './store';

const RECENT_PRACTICE_COUNT = 5;

function selectAttendedCount(athleteId: string): RawBuilder<number> {
  return sql`(select count(*) from bookings where athlete_id = ${athleteId} and status = 'attended')`;
}

/** Walks back from today and stops early, where a join would read the athlete's every booking. */
function selectRecentPractices(
  { db, today }: Context,
  athleteId: string,
): RawBuilder<AttendedPractice[]> {
  const isAttended = sql<boolean>`(
    select attended from bookings where practice_id = practices.id and athlete_id = ${athleteId})`;
  return jsonArrayFrom(
    selectPracticeHistory(db)
      .where('date', '<=', today)
      .where(isAttended)
      .limit(sql<number>`least(${RECENT_PRACTICE_COUNT}, ${selectAttendedCount(athleteId)})`),
  );
}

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
      selectRecentPractices(context, athleteId).as('recentPractices'),
    ])
    .executeTakeFirstOrThrow();

  const progress = results.map((result) => ({ ...result, fiveKSec: getFiveKEquivalent(result) }));
  return { athlete, records: listRecords(progress), progress, ...attendance };
}
