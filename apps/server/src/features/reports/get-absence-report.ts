import type { Output } from '@runclub/contract';
import { addDays } from '@runclub/domain/calendar';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { SerializedOutput } from '../../http/handler';
import { COVERING_MEMBER_IDS } from '../bookings/candidates';
import { collectRows, loadReport } from './store';

const ABSENCE_DAYS = 21;

/** Bounds the bookings that are read, however old the club is. */
const LOOKBACK_DAYS = 365;

/**
 * The athletes who have attended before, but not in the last three weeks, latest absence first.
 * Those whose membership is paused or over are away on purpose, and are left out.
 */
export function getAbsenceReport({
  db,
  today,
}: Context): Promise<SerializedOutput<Output<'getAbsenceReport'>>> {
  const athletes = sql`
    select id as "athleteId", name, last_date as "lastAttendedOn"
    from athletes
    left join (
      select athlete_id, max(practices.date) as last_date
      from practices join bookings on bookings.practice_id = practices.id
      where practices.date >= ${addDays(today, -LOOKBACK_DAYS)} and status = 'attended'
      group by athlete_id
    ) as attendance on attendance.athlete_id = athletes.id
    where active
      and coalesce(
        last_date <= ${addDays(today, -ABSENCE_DAYS)},
        (select true from bookings where athlete_id = athletes.id and status = 'attended' limit 1))
      and exists (
        select from memberships
        where status in ('trial', 'active', 'pastDue') and member_id = any(${COVERING_MEMBER_IDS}))
    order by last_date desc nulls last, name, id`;

  return loadReport(db, sql`json_build_object('athletes', ${collectRows(athletes)})`);
}
