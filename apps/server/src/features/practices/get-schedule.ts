import type { Output } from '@runclub/contract';
import { getScheduleEnd } from '@runclub/domain/practice';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { CallerContext } from '../../context';
import { SerializedOutput } from '../../http/handler';
import { selectScheduledPractices } from './store';

export async function getSchedule({
  db,
  caller,
  today,
}: CallerContext): Promise<SerializedOutput<Output<'schedule'>>> {
  const practices = selectScheduledPractices(db, caller.athleteIds)
    .where('date', '>=', today)
    .where('date', '<=', getScheduleEnd(today));
  const { json } = await db
    .selectNoFrom(sql<string>`${jsonArrayFrom(practices)}::text`.as('json'))
    .executeTakeFirstOrThrow();
  return new SerializedOutput(`{"practices":${json}}`);
}
