import type { Input } from '@runclub/contract';
import { type CallerContext, runInTransaction } from '../../context';
import { assertOwnAthlete } from '../athletes/ownership';
import { lockPractices } from '../bookings/locks';

/** Idempotent. The lock keeps a promotion from booking an athlete who has already left. */
export async function leaveWaitlist(
  context: CallerContext,
  { practiceId, athleteId }: Input<'leaveWaitlist'>,
): Promise<void> {
  assertOwnAthlete(context.caller, athleteId);
  await runInTransaction(context, async ({ db }) => {
    await lockPractices(db, [practiceId]);
    await db
      .deleteFrom('waitlist_entries')
      .where('practice_id', '=', practiceId)
      .where('athlete_id', '=', athleteId)
      .execute();
  });
}
