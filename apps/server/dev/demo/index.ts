import type { Context } from '../../src/context';
import { updateClub } from '../../src/features/club/update-club';
import { seedAttendance } from './attendance';
import { seedBilling } from './billing';
import { seedChat } from './chat';
import { seedFamilies } from './families';
import { seedGroups } from './groups';
import { seedLibrary } from './library';
import { seedMembers } from './members';
import { seedModeration } from './moderation';
import { seedNotices } from './notices';
import { seedPeople } from './people';
import { seedPractices } from './practices';
import { seedResults } from './results';
import { seedWaitlist } from './waitlist';
import { seedWall } from './wall';

/** All names are invented, and all dates are relative to `context.today`. */
export async function seedDemoClub(context: Context): Promise<void> {
  await updateClub(context, { name: 'Riverside Runners', contactEmail: 'hello@example.com' });
  const people = await seedPeople(context);
  await seedMembers(context, people);
  await seedPractices(context, people);
  await seedAttendance(context, people);
  await seedGroups(context, people);
  await seedResults(context, people);
  await seedFamilies(context, people);
  await seedLibrary(context, people);
  await seedWall(context, people);
  await seedChat(context, people);
  await seedModeration(context, people);
  await seedNotices(context, people);
  await seedWaitlist(context, people);
  await seedBilling(context, people);
}
