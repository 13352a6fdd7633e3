import type { Context } from '../../src/context';
import { selectScheduledPractices, selectSpotsLeft } from '../../src/features/practices/store';
import type { DemoPeople } from './people';

const WAITING_COUNT = 3;

/** Puts a few runners in line for the next full practice. */
export async function seedWaitlist({ db, today }: Context, { runners }: DemoPeople): Promise<void> {
  const athleteIds = runners.map((runner) => runner.athleteId);
  const practice = await selectScheduledPractices(db, athleteIds)
    .where('date', '>', today)
    .where('program', '=', 'adult')
    .where(selectSpotsLeft(), '=', 0)
    .executeTakeFirstOrThrow();
  const entries = runners
    .filter((runner) => !practice.bookedAthleteIds.includes(runner.athleteId))
    .slice(0, WAITING_COUNT)
    .map(({ id, athleteId }) => ({
      practice_id: practice.id,
      athlete_id: athleteId,
      joined_by: id,
    }));
  await db.insertInto('waitlist_entries').values(entries).execute();
}
