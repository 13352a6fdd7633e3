import { addDays } from '@runclub/domain/calendar';
import { subHours } from 'date-fns/subHours';
import type { Context } from '../../src/context';
import { recordChange } from '../../src/features/members/admin-log';
import { DEMO_EMAILS, type DemoPeople } from './people';

export async function seedMembers(context: Context, people: DemoPeople): Promise<void> {
  const { admin, coach, trial, runners } = people;
  const history = [
    {
      hoursAgo: 2000,
      memberId: null,
      description: `Imported a member list: ${runners.length} new, 0 changed`,
    },
    { hoursAgo: 1998, memberId: coach.id, description: 'Role changed from Member to Coach' },
    { hoursAgo: 75, memberId: trial.id, description: 'Added on the Trial plan' },
  ];
  for (const { hoursAgo, ...entry } of history) {
    const now = subHours(context.now, hoursAgo);
    await recordChange({ ...context, now }, { ...entry, actorId: admin.id });
  }

  await context.db
    .updateTable('members')
    .set({ invited_on: addDays(context.today, -5) })
    .where('email', '=', DEMO_EMAILS.unclaimed)
    .execute();
}
