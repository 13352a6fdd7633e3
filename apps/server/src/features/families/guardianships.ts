import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { matchAny } from '../../db/expressions';
import { NotFound } from '../../http/refusal';
import { lockFamilyBookings, releaseUncoveredBookings } from '../bookings/release';
import { markConsentsWithdrawn } from './consents';

export interface GuardedChild {
  id: string;
  active: boolean;
  firstGuardianId: string;
  secondGuardianId: string | null;
}

async function loadChild(db: Database, athleteId: string): Promise<GuardedChild> {
  const child = await db
    .selectFrom('athletes')
    .innerJoin('guardianships as first', (join) =>
      join.onRef('first.athlete_id', '=', 'athletes.id').on('first.is_primary', '=', true),
    )
    .leftJoin('guardianships as second', (join) =>
      join.onRef('second.athlete_id', '=', 'athletes.id').on('second.is_primary', '=', false),
    )
    .select([
      'athletes.id',
      'athletes.active',
      'first.guardian_id as firstGuardianId',
      'second.guardian_id as secondGuardianId',
    ])
    .where('athletes.id', '=', athleteId)
    .executeTakeFirst();
  if (!child) throw new NotFound('athlete');
  return child;
}

/** Serializes the changes to one child's guardians, invitation and consents. */
export async function lockChild(db: Database, athleteId: string): Promise<GuardedChild> {
  await db
    .selectFrom('athletes')
    .select('id')
    .where('id', '=', athleteId)
    .forNoKeyUpdate()
    .execute();
  // The locking statement's snapshot predates the wait for the lock.
  return loadChild(db, athleteId);
}

/** For a change that can free the child's bookings, whose locks precede the athlete's. */
export async function lockChildAndBookings(
  transaction: Context,
  athleteId: string,
): Promise<GuardedChild> {
  const { firstGuardianId } = await loadChild(transaction.db, athleteId);
  await lockFamilyBookings(transaction, firstGuardianId);
  return lockChild(transaction.db, athleteId);
}

/** Call once the children have one guardian left, because the number may be the other one's own. */
export async function applyRemainingGuardianPhones(
  db: Database,
  athleteIds: string[],
): Promise<void> {
  await db
    .updateTable('athletes')
    .from('guardianships')
    .set((eb) => ({ emergency_phone: eb.ref('given_phone') }))
    .whereRef('athlete_id', '=', 'athletes.id')
    .where('athletes.id', '=', matchAny(athleteIds))
    .where('given_phone', 'is not', null)
    .execute();
}

/** Also frees the child's future bookings, if only that guardian's membership covered them. */
export async function unlinkSecondGuardian(
  transaction: Context,
  child: GuardedChild,
  guardianId: string,
): Promise<void> {
  await markConsentsWithdrawn(transaction, child.id, guardianId);
  await transaction.db
    .deleteFrom('guardianships')
    .where('athlete_id', '=', child.id)
    .where('guardian_id', '=', guardianId)
    .execute();
  await applyRemainingGuardianPhones(transaction.db, [child.id]);
  await releaseUncoveredBookings(transaction, child.firstGuardianId);
}
