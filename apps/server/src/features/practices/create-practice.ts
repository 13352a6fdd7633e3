import { randomUUID } from 'node:crypto';
import type { Input, Output } from '@runclub/contract';
import { listSeriesDates } from '@runclub/domain/practice';
import type { Context } from '../../context';
import { formatInstant } from '../../db/expressions';
import { buildPracticeColumns } from './practice-columns';

export async function createPractice(
  { db, settings }: Context,
  { weeks = 1, ...fields }: Input<'createPractice'>,
): Promise<Output<'createPractice'>> {
  const seriesId = randomUUID();
  const practices = await db
    .insertInto('practices')
    .values(
      listSeriesDates(fields.date, weeks).map((date) => ({
        ...buildPracticeColumns({ ...fields, date }, settings.timeZone),
        series_id: seriesId,
      })),
    )
    .returning(['id', formatInstant('starts_at').as('startsAt')])
    .execute();
  return { practices };
}
