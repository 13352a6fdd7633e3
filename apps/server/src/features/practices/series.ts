import type { SeriesScope } from '@runclub/contract/features/practices';
import type { Selectable } from 'kysely';
import type { Database, Tables } from '../../db/database';
import { NotFound } from '../../http/refusal';

const LOCKED_COLUMNS = [
  'id',
  'title',
  'program',
  'starts_at',
  'date',
  'time',
  'duration_min',
  'location_text',
  'cancelled_at',
] as const;

export type LockedPractice = Pick<Selectable<Tables['practices']>, (typeof LOCKED_COLUMNS)[number]>;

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
  const rows = await inScope.select(LOCKED_COLUMNS).orderBy('id').forNoKeyUpdate().execute();

  const selected = rows.find((row) => row.id === practiceId);
  if (!selected) throw new NotFound('practice');
  return { selected, practices: rows.filter((row) => row.cancelled_at === null) };
}
