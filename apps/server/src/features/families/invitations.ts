import type { InvitationStatus } from '@runclub/contract/features/families';
import { type RawBuilder, sql } from 'kysely';
import type { CallerContext } from '../../context';
import type { Database } from '../../db/database';
import { NotFound } from '../../http/refusal';
import { type GuardedChild, lockChild } from './guardianships';

/** The status of the `guardian_invitations` row in scope. */
export function selectInvitationStatus(): RawBuilder<InvitationStatus> {
  return sql`case when invitee_id is null then 'proposed' else 'invited' end`;
}

/** Read the invitation after this call: it can be deleted during the wait for the lock. */
export async function lockInvitationChild(
  db: Database,
  invitationId: string,
): Promise<GuardedChild> {
  const invitation = await db
    .selectFrom('guardian_invitations')
    .select('athlete_id')
    .where('id', '=', invitationId)
    .executeTakeFirst();
  if (!invitation) throw new NotFound('invitation');
  return lockChild(db, invitation.athlete_id);
}

/** Deletes the caller's confirmed invitation, and returns its child. */
export async function consumeInvitation(
  { db, caller }: CallerContext,
  invitationId: string,
): Promise<GuardedChild> {
  const child = await lockInvitationChild(db, invitationId);
  const invitation = await db
    .deleteFrom('guardian_invitations')
    .where('id', '=', invitationId)
    .where('invitee_id', '=', caller.id)
    .returning('id')
    .executeTakeFirst();
  if (!invitation) throw new NotFound('invitation');
  return child;
}

/** Returns whether the child had an invitation. */
export async function deleteChildInvitation(db: Database, athleteId: string): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('guardian_invitations')
    .where('athlete_id', '=', athleteId)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}
