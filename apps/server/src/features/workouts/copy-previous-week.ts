import { randomUUID } from 'node:crypto';
import type { Input, Output } from '@runclub/contract';
import type { Workout } from '@runclub/contract/features/workouts';
import { addDays, getWeekStart } from '@runclub/domain/calendar';
import { sql } from 'kysely';
import { type CallerContext, runInTransaction } from '../../context';
import { acquireAdvisoryLock } from '../../db/advisory-lock';
import type { Database } from '../../db/database';
import { selectWeekWorkouts } from './store';

interface WorkoutCopy extends Omit<Workout, 'weekStart'> {
  originalId: string;
}

function createCopy({ id, title, date, steps, program }: Workout): WorkoutCopy {
  return {
    id: randomUUID(),
    originalId: id,
    title,
    date: date && addDays(date, 7),
    steps,
    program,
  };
}

/** Gives each copy to the practices that repeat its original's a week later and have no workout. */
async function assignCopies(db: Database, copies: WorkoutCopy[]): Promise<void> {
  await sql`
    with assignments as (
      select later.id as practice_id, copies.id as workout_id
      from unnest(
        ${copies.map((copy) => copy.id)}::uuid[],
        ${copies.map((copy) => copy.originalId)}::uuid[]
      ) as copies (id, original_id)
      join practices as earlier on earlier.workout_id = copies.original_id
      join practices as later on later.date = earlier.date + 7
        and later.program = earlier.program
        and (later.series_id = earlier.series_id or later.time = earlier.time)
      where later.workout_id is null and later.cancelled_at is null
      order by later.id
      for no key update of later
    )
    update practices set workout_id = assignments.workout_id
    from assignments where practices.id = assignments.practice_id`.execute(db);
}

export function copyPreviousWeek(
  context: CallerContext,
  input: Input<'copyPreviousWeek'>,
): Promise<Output<'copyPreviousWeek'>> {
  const weekStart = getWeekStart(input.weekStart);
  return runInTransaction(context, async ({ db, caller }) => {
    // Of two concurrent calls, the second must see the copies of the first.
    await acquireAdvisoryLock(db, 'copy-previous-week');
    const originals = await selectWeekWorkouts(db, addDays(weekStart, -7)).execute();
    const existing = await selectWeekWorkouts(db, weekStart).execute();
    const copies = originals
      .map(createCopy)
      .filter(
        (copy) => !existing.some(({ title, date }) => title === copy.title && date === copy.date),
      );
    if (copies.length === 0) return { copiedCount: 0 };

    await db
      .insertInto('workouts')
      .values(
        copies.map(({ id, title, date, steps, program }) => ({
          id,
          title,
          week_start: weekStart,
          date,
          steps: JSON.stringify(steps),
          default_program: program,
          author_id: caller.id,
        })),
      )
      .execute();
    await assignCopies(db, copies);
    return { copiedCount: copies.length };
  });
}
