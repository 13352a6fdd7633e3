import type { Output } from '@runclub/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { selectConsentVersion } from '../athletes/store';
import { listPricedPlans } from '../billing/prices';

export async function getSetupChecklist({ db }: Context): Promise<Output<'getSetupChecklist'>> {
  const { isDismissed, ...steps } = await db
    .selectFrom('club')
    .select([
      'is_setup_dismissed as isDismissed',
      sql<boolean>`contact_email is not null`.as('club'),
      sql<boolean>`${selectConsentVersion()} > 1`.as('consent'),
      // The first admin is always on the roster.
      sql<boolean>`exists (select from members offset 1)`.as('members'),
      sql<boolean>`exists (select from practices)`.as('practice'),
    ])
    .executeTakeFirstOrThrow();
  const pricedPlans = await listPricedPlans(db);

  // Prices and consent are optional: many clubs collect dues elsewhere, or keep the default text.
  const isComplete = steps.club && steps.members && steps.practice;
  return {
    isVisible: !isDismissed && !isComplete,
    isDone: { ...steps, prices: pricedPlans.length > 0 },
  };
}
