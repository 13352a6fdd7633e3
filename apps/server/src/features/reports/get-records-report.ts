import type { Output } from '@runclub/contract';
import type { DateRange } from '@runclub/domain/report-range';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { SerializedOutput } from '../../http/handler';
import { selectPreviousBest } from '../results/store';
import { collectRows, loadReport } from './store';
import { assertValidRange } from './validation';

/** The records that were set in the range and still stood at its end, newest first. */
export function getRecordsReport(
  { db }: Context,
  { from, to }: DateRange,
): Promise<SerializedOutput<Output<'getRecordsReport'>>> {
  assertValidRange({ from, to });

  const bestInRange = sql`
    select distinct on (athlete_id, distance) athlete_id, distance, time_sec, date, sequence_number
    from results where date between ${from} and ${to}
    order by athlete_id, distance, time_sec, date, sequence_number`;
  const records = sql`
    select athletes.id as "athleteId", name, distance, time_sec as "timeSec", date,
      previous.best_sec as "previousBestSec"
    from (${bestInRange}) as results
    join athletes on athletes.id = results.athlete_id and athletes.active
    cross join lateral ${selectPreviousBest()} as previous (best_sec)
    where previous.best_sec is null or time_sec < previous.best_sec
    order by date desc, time_sec, name`;

  return loadReport(db, sql`json_build_object('records', ${collectRows(records)})`);
}
