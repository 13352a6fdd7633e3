import type { Context } from '../../src/context';
import { selectScheduledPractices } from '../../src/features/practices/store';
import type { DemoPeople } from './people';

const WAITING_COUNT = 3;

/** Puts a few runners in line for each full practice. */
export async function seedWaitlist({ db, today }: Context, { runners }: DemoPeople): Promise<void> {
  const athleteIds = runners.map((runner) => runner.athleteId);
  const practices = await selectScheduledPractices(db, athleteIds)
    .where('date', '>', today)
    .where('program', '=', 'adult')
    .execute();
  const entries = practices
    .filter((practice) => practice.spotsLeft === 0)
    .flatMap((practice) =>
      runners
        .filter((runner) => !practice.bookedAthleteIds.includes(runner.athleteId))
        .slice(-WAITING_COUNT)
        .map(({ id, athleteId }) => ({
          practice_id: practice.id,
          athlete_id: athleteId,
          joined_by: id,
        })),
    );
  await db.insertInto('waitlist_entries').values(entries).execute();
}
