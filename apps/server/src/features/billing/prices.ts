import type { Plan } from '@runclub/domain/membership';
import type { Database } from '../../db/database';

/** The plans on which a renewal can fall due. */
export async function listPricedPlans(_db: Database): Promise<Plan[]> {
  return [];
}
