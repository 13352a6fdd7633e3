import type { Plan } from '@runclub/domain/membership';
import type { Database } from '../../db/database';

/** The plans on which a renewal can fall due. */
export async function listPricedPlans(db: Database): Promise<Plan[]> {
  const prices = await db.selectFrom('prices').select('plan').execute();
  return prices.map(({ plan }) => plan);
}
