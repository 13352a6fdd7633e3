import type { Output } from '@runclub/contract';
import { getWeekStart } from '@runclub/domain/calendar';
import type { DateRange } from '@runclub/domain/report-range';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { SerializedOutput } from '../../http/handler';
import { collectRows, loadReport } from './store';
import { assertValidRange } from './validation';

export function getAttendanceReport(
  { db }: Context,
  { from, to }: DateRange,
): Promise<SerializedOutput<Output<'getAttendanceReport'>>> {
  assertValidRange({ from, to });
  const firstMonday = sql`${getWeekStart(from)}::date`;

  // One pass over the bookings yields a row for each week and a row for each athlete.
  const counts = sql`
    select week_index, athlete_id,
      count(*) filter (where status = 'attended') as attended_count,
      count(*) filter (where status = 'noShow') as no_show_count
    from (
      select id, (date - ${firstMonday}) / 7 as week_index
      from practices where date between ${from} and ${to}
    ) as practices
    join bookings on bookings.practice_id = practices.id
    where status in ('attended', 'noShow')
    group by grouping sets (week_index, athlete_id)`;
  const weeks = sql`
    select ${firstMonday} + week_index * 7 as "weekStart",
      coalesce(attended_count, 0) as "attendedCount", coalesce(no_show_count, 0) as "noShowCount"
    from generate_series(0, (${to}::date - ${firstMonday}) / 7) as week_index
    left join counts using (week_index)
    order by week_index`;
  const athletes = sql`
    select id as "athleteId", name, active,
      attended_count as "attendedCount", no_show_count as "noShowCount"
    from counts join athletes on athletes.id = counts.athlete_id
    order by attended_count desc, name, id`;

  return loadReport(
    db,
    sql`
      with counts as (${counts})
      select json_build_object(
        'attendedCount', coalesce(sum(attended_count), 0),
        'noShowCount', coalesce(sum(no_show_count), 0),
        'weeks', ${collectRows(weeks)},
        'athletes', ${collectRows(athletes)})
      from counts where week_index is not null`,
  );
}
