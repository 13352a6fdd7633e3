import type { AttendedPractice } from '@runclub/contract/features/results';
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import type { Context } from '../../context';
import type { Tables } from '../../db/database';

export function selectAttendedCount(athleteId: string): RawBuilder<number> {
  return sql`(select count(*) from bookings where athlete_id = ${athleteId} and status = 'attended')`;
}

/**
 * One page, newest first. It walks back from today and stops at the page's last row, where a join
 * would read every booking that the athlete ever made.
 */
export function selectAttendedPractices(
  { db, today }: Context,
  athleteId: string,
  { offset, limit }: { offset: number; limit: number },
): SelectQueryBuilder<Tables, 'practices', AttendedPractice> {
  const isAttended = sql<boolean>`(
    select attended from bookings where practice_id = practices.id and athlete_id = ${athleteId})`;
  const remainingCount = sql`greatest(0, ${selectAttendedCount(athleteId)} - ${offset})`;
  return db
    .selectFrom('practices')
    .select(['id', 'title', 'date', 'location_text as locationText'])
    .where('date', '<=', today)
    .where(isAttended)
    .orderBy('date', 'desc')
    .orderBy('starts_at', 'desc')
    .offset(offset)
    .limit(sql<number>`least(${limit}, ${remainingCount})`);
}
