import { addDays } from '@runclub/domain/calendar';
import type { Context } from '../../src/context';
import { addStarterSet } from '../../src/features/library/add-starter-set';
import type { DemoPeople } from './people';

const DAYS_PER_SESSION = 2;

async function seedProgress(
  { db, today }: Context,
  athleteId: string,
  planTitle: string,
  doneCount: number,
): Promise<void> {
  const plan = await db
    .selectFrom('library_items')
    .select('id')
    .where('title', '=', planTitle)
    .executeTakeFirstOrThrow();
  const sessions = await db
    .selectFrom('plan_sessions')
    .select('id')
    .where('item_id', '=', plan.id)
    .orderBy('week_index')
    .orderBy('session_index')
    .limit(doneCount)
    .execute();

  const key = { athlete_id: athleteId, item_id: plan.id };
  await db
    .insertInto('plan_progress')
    .values({ ...key, started_on: addDays(today, -doneCount * DAYS_PER_SESSION) })
    .execute();
  await db
    .insertInto('done_sessions')
    .values(sessions.map(({ id }) => ({ ...key, session_id: id })))
    .execute();
}

export async function seedLibrary(context: Context, people: DemoPeople): Promise<void> {
  await addStarterSet({ ...context, caller: people.coach });
  await seedProgress(context, people.member.athleteId, 'Step up to 10K', 9);
  await seedProgress(context, people.admin.athleteId, 'Half marathon', 27);
}
