import type { Context } from '../../src/context';
import { insertGuardianship, insertUser } from '../factories';
import type { DemoPeople } from './people';

/** The parent's first child has a second guardian, and another family's proposal awaits an admin. */
export async function seedFamilies(context: Context, { children }: DemoPeople): Promise<void> {
  const [sharedChild, , otherChild] = children;
  if (!sharedChild || !otherChild) throw new Error('children must have at least 3 entries');

  const secondGuardian = await insertUser(context, {
    email: 'guardian@example.com',
    name: 'Alex Keller',
    plan: null,
  });
  await insertGuardianship(context, {
    athleteId: sharedChild.athleteId,
    guardianId: secondGuardian.id,
    isPrimary: false,
  });

  await context.db
    .insertInto('guardian_invitations')
    .values({
      athlete_id: otherChild.athleteId,
      proposed_by: otherChild.guardianId,
      name: 'Chidi Nwosu',
      email: 'chidi.nwosu@example.com',
      created_at: context.now,
    })
    .execute();
}
