import type { Context } from '../../src/context';
import { updateClub } from '../../src/features/club/update-club';
import { seedPeople } from './people';
import { seedPractices } from './practices';

/** All names are invented, and all dates are relative to `context.today`. */
export async function seedDemoClub(context: Context): Promise<void> {
  await updateClub(context, { name: 'Riverside Runners', contactEmail: 'hello@example.com' });
  const people = await seedPeople(context);
  await seedPractices(context, people);
}
