import type { Output } from '@runclub/contract';
import { countSessions, findNextSession } from '@runclub/domain/training-plan';
import type { CallerContext } from '../../context';
import { collectStrings, matchAny } from '../../db/expressions';
import { selectPlanWeeks } from './store';

export async function listPlanProgress({
  db,
  caller,
}: CallerContext): Promise<Output<'listPlanProgress'>> {
  const rows = await db
    .selectFrom('plan_progress')
    .innerJoin('library_items', 'library_items.id', 'plan_progress.item_id')
    .select((eb) => [
      'athlete_id as athleteId',
      'item_id as itemId',
      'title as planTitle',
      'started_on as startedOn',
      selectPlanWeeks().as('weeks'),
      collectStrings(
        eb
          .selectFrom('done_sessions')
          .select('session_id')
          .whereRef('done_sessions.athlete_id', '=', 'plan_progress.athlete_id')
          .whereRef('done_sessions.item_id', '=', 'plan_progress.item_id'),
      ).as('doneSessionIds'),
    ])
    .where('athlete_id', '=', matchAny(caller.athleteIds))
    .orderBy('ordinal')
    .orderBy('athlete_id')
    .execute();

  const progress = rows.map(({ weeks, ...row }) => ({
    ...row,
    sessionCount: countSessions(weeks),
    nextSession: findNextSession(weeks, row.doneSessionIds),
  }));
  return { progress };
}
