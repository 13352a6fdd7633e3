import type { Output } from '@runclub/contract';
import type { DateRange } from '@runclub/domain/report-range';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { SerializedOutput } from '../../http/handler';
import { collectRows, loadReport } from './store';
import { assertValidRange } from './validation';

/** The results of the `athletes` row in scope. */
const ATHLETE_RESULTS = sql`
  select json_build_object('distance', distance, 'timeSec', time_sec, 'date', date)
  from results where athlete_id = athletes.id`;
const TAKE_FIRST = sql`order by date, sequence_number limit 1`;
const TAKE_LAST = sql`order by date desc, sequence_number desc limit 1`;

/** The athletes with a result in the range, by name. */
export function getProgressReport(
  { db }: Context,
  { from, to }: DateRange,
): Promise<SerializedOutput<Output<'getProgressReport'>>> {
  assertValidRange({ from, to });

  const athletes = sql`
    select id as "athleteId", name, result_count as "resultCount",
      coalesce(
        (${ATHLETE_RESULTS} and date < ${from} ${TAKE_LAST}),
        (${ATHLETE_RESULTS} and result_count > 1 ${TAKE_FIRST})
      ) as baseline,
      (${ATHLETE_RESULTS} and date <= ${to} ${TAKE_LAST}) as latest
    from (
      select athlete_id, count(*) as result_count
      from results where date between ${from} and ${to}
      group by athlete_id
    ) as counts
    join athletes on athletes.id = counts.athlete_id and athletes.active
    order by name, id`;

  return loadReport(db, sql`json_build_object('athletes', ${collectRows(athletes)})`);
}
