import type { SeriesScope } from '@runclub/contract/features/practices';
import type { CalendarDate } from '@runclub/domain/calendar';
import { getScheduleEnd, type Program } from '@runclub/domain/practice';
import type { NoticePractice } from '@runclub/domain/practice-notices';
import type { SelectQueryBuilder } from 'kysely';
import type { Context } from '../../context';
import type { Database, Tables } from '../../db/database';
import { NotFound } from '../../http/refusal';
import { NOTICE_PRACTICE_COLUMNS } from './store';

interface LockedPractice extends NoticePractice {
  program: Program;
  revision: number;
  cancelledAt: Date | null;
}

interface LockedSeries {
  selected: LockedPractice;
  /** The practices in scope that are not cancelled. */
  practices: LockedPractice[];
}

/** Locks a practice and, for scope `following`, the later ones of its series, in id order. */
export async function lockSeries(
  db: Database,
  practiceId: string,
  scope: SeriesScope = 'one',
): Promise<LockedSeries> {
  const target = db.selectFrom('practices').where('id', '=', practiceId);
  const inScope =
    scope === 'one'
      ? target
      : db
          .selectFrom('practices')
          .where('series_id', '=', target.select('series_id'))
          .where('date', '>=', target.select('date'));
  const rows = await inScope
    .select([...NOTICE_PRACTICE_COLUMNS, 'program', 'revision', 'cancelled_at as cancelledAt'])
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();

  const selected = rows.find((row) => row.id === practiceId);
  if (!selected) throw new NotFound('practice');
  return { selected, practices: rows.filter((row) => row.cancelledAt === null) };
}

/** The practices in the series of `practiceId` that are on the schedule and have not started. */
export function selectUpcomingSeries(
  { db, now, today }: Context,
  practiceId: string,
): SelectQueryBuilder<Tables, 'practices', { id: string; date: CalendarDate }> {
  const seriesId = db.selectFrom('practices').select('series_id').where('id', '=', practiceId);
  return db
    .selectFrom('practices')
    .select(['id', 'date'])
    .where('series_id', '=', seriesId)
    .where('date', '>=', today)
    .where('date', '<=', getScheduleEnd(today))
    .where('starts_at', '>', now);
}
