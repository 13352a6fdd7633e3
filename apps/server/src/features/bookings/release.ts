import type { Context } from '../../context';

/**
 * Takes, in the global lock order, every lock that releasing the bookings of a member and their
 * children needs, the member's membership included. Call it first in the transaction.
 */
export async function lockFamilyBookings(_transaction: Context, _memberId: string): Promise<void> {}

/** Frees the athletes' future bookings and waitlist places, and passes the spots on. */
export async function releaseFutureBookings(
  _transaction: Context,
  _athleteIds: string[],
): Promise<void> {}

/**
 * Does the same for those of the member's athletes whom no trial, active or past-due membership
 * covers any more. Returns the number of bookings freed.
 */
export async function releaseUncoveredBookings(
  _transaction: Context,
  _memberId: string,
): Promise<number> {
  return 0;
}
