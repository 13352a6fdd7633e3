import { type AuthorContext, runInTransaction } from '../../context';
import { acquireAdvisoryLock } from '../../db/advisory-lock';
import { matchAny } from '../../db/expressions';
import { saveRoutine } from './save-routine';
import { saveTrainingPlan } from './save-training-plan';
import { createStarterPlans } from './starter-plans';
import { STARTER_ROUTINES } from './starter-routines';

/** Adds the starter routines and plans, once for each club. */
export function addStarterSet(context: AuthorContext): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const { db } = transaction;
    // Of two concurrent calls, the second must see the items of the first.
    await acquireAdvisoryLock(db, 'starter-set');
    const existing = await db
      .selectFrom('library_items')
      .select('id')
      .where('is_starter', '=', true)
      .execute();
    if (existing.length > 0) return;

    const idsByTitle = new Map<string, string>();
    for (const routine of Object.values(STARTER_ROUTINES)) {
      idsByTitle.set(routine.title, (await saveRoutine(transaction, routine)).id);
    }
    for (const plan of createStarterPlans(idsByTitle)) {
      idsByTitle.set(plan.title, (await saveTrainingPlan(transaction, plan)).id);
    }
    await db
      .updateTable('library_items')
      .set({ is_starter: true })
      .where('id', '=', matchAny([...idsByTitle.values()]))
      .execute();
  });
}
