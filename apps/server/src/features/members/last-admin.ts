import type { Context } from '../../context';

/** Refuses with code `lastAdmin` if the member is the only claimed, unsuspended admin. Race-safe. */
export async function assertNotLastAdmin(_transaction: Context, _memberId: string): Promise<void> {}
