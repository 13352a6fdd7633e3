import type { Output } from '@runclub/contract';
import type { CalendarDate } from '@runclub/domain/calendar';
import { getScheduleEnd } from '@runclub/domain/practice';
import { sql } from 'kysely';
import type { CallerContext } from '../../context';
import { precompileQuery } from '../../db/precompile-query';
import { SerializedOutput } from '../../http/handler';
import { selectScheduledPractices } from './store';

const querySchedule = precompileQuery(
  (db, athleteIds: string[], firstDate: CalendarDate, lastDate: CalendarDate) => {
    const practices = selectScheduledPractices(db, athleteIds)
      .where('date', '>=', firstDate)
      .where('date', '<=', lastDate);
    return db
      .selectFrom(practices.as('practice'))
      .select(sql<string | null>`json_agg(practice)::text`.as('json'))
      .compile();
  },
);

export async function getSchedule({
  db,
  caller,
  today,
}: CallerContext): Promise<SerializedOutput<Output<'schedule'>>> {
  const [schedule] = await querySchedule(db, caller.athleteIds, today, getScheduleEnd(today));
  return new SerializedOutput(`{"practices":${schedule?.json ?? '[]'}}`);
}
