import { suggestGroups } from '@runclub/domain/pace-groups';
import type { Context } from '../../src/context';
import { getRoster } from '../../src/features/attendance/get-roster';
import { replaceGroups } from '../../src/features/groups/replace-groups';
import type { DemoPeople } from './people';

/** Groups today's practices that the demo accounts have booked. The others are left for the coach. */
export async function seedGroups(context: Context, people: DemoPeople): Promise<void> {
  const { db, now, today } = context;
  const demoAthleteIds = [people.member, ...people.children].map(({ athleteId }) => athleteId);
  const practices = await db
    .selectFrom('practices')
    .select('id')
    .where('date', '=', today)
    .execute();
  for (const { id: practiceId } of practices) {
    const { entries } = await getRoster(context, { practiceId });
    if (!entries.some(({ athleteId }) => demoAthleteIds.includes(athleteId))) continue;
    await replaceGroups(context, {
      practiceId,
      groups: suggestGroups(entries),
      at: now.toISOString(),
    });
  }
}
