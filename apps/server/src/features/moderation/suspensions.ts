import type { Input, Output } from '@runclub/contract';
import { checkSuspensionChange } from '@runclub/domain/moderation';
import type { NotNull } from 'kysely';
import { type CallerContext, runInTransaction } from '../../context';
import { NotFound, Refusal } from '../../http/refusal';
import { recordChange } from '../members/admin-log';
import { assertNotLastAdmin } from '../members/last-admin';
import { queueNotice } from '../notices/queue-notice';

const SUSPENDED_TEXTS = {
  description: 'Account suspended',
  title: 'Your account is suspended',
  body: 'You can still read, but you can’t post or book.',
};

const LIFTED_TEXTS = {
  description: 'Suspension lifted',
  title: 'Your suspension has ended',
  body: 'You can post and book again.',
};

/** A null `reason` lifts the suspension. A repeated call is neither logged nor announced again. */
async function setSuspension(
  context: CallerContext,
  userId: string,
  reason: string | null,
): Promise<void> {
  await runInTransaction(context, async (transaction) => {
    const { db, caller } = transaction;
    const target = await db
      .selectFrom('users')
      .innerJoin('members', 'members.id', 'users.id')
      .select(['users.id', 'members.role'])
      .where('users.id', '=', userId)
      .executeTakeFirst();
    if (!target) throw new NotFound('member');
    const refusal = checkSuspensionChange(caller, target);
    if (refusal) throw new Refusal(refusal);
    if (reason !== null) await assertNotLastAdmin(transaction, userId);

    const changedUser = await db
      .updateTable('users')
      .set({ suspension_reason: reason })
      .where('id', '=', userId)
      .where('suspension_reason', 'is distinct from', reason)
      .returning('id')
      .executeTakeFirst();
    if (!changedUser) return;

    const { description, title, body } = reason === null ? LIFTED_TEXTS : SUSPENDED_TEXTS;
    await recordChange(transaction, { actorId: caller.id, memberId: userId, description });
    await queueNotice(transaction, {
      kind: 'moderation',
      userIds: [userId],
      title,
      body,
      path: '/',
    });
  });
}

export function suspendUser(context: CallerContext, input: Input<'suspendUser'>): Promise<void> {
  return setSuspension(context, input.userId, input.reason);
}

export function liftSuspension(
  context: CallerContext,
  input: Input<'liftSuspension'>,
): Promise<void> {
  return setSuspension(context, input.userId, null);
}

export async function listSuspensions({
  db,
  caller,
}: CallerContext): Promise<Output<'listSuspensions'>> {
  const users = await db
    .selectFrom('users')
    .innerJoin('members', 'members.id', 'users.id')
    .select(['users.id', 'members.role', 'members.name', 'users.suspension_reason as reason'])
    .where('users.suspension_reason', 'is not', null)
    .$narrowType<{ reason: NotNull }>()
    .orderBy('members.name')
    .execute();
  return {
    suspensions: users.map((user) => ({
      userId: user.id,
      name: user.name,
      reason: user.reason,
      canLift: !checkSuspensionChange(caller, user),
    })),
  };
}
