import type { Input, Output } from '@runclub/contract';
import { type CallerContext, type Context, runInTransaction } from '../../context';
import { InvalidInput, Refusal } from '../../http/refusal';
import { listStaffIds } from '../accounts/staff';
import { assertActive, assertOwnAthlete } from '../athletes/ownership';
import { queueNotice } from '../notices/queue-notice';
import { lockChild } from './guardianships';

const GUARDIAN_LIMIT = {
  code: 'guardianLimit',
  message: 'This child already has a second guardian, or one is on the way',
};

async function assertNotOwnEmail({ db, caller }: CallerContext, email: string): Promise<void> {
  const member = await db
    .selectFrom('members')
    .select('email')
    .where('id', '=', caller.id)
    .executeTakeFirstOrThrow();
  if (member.email === email) {
    throw new InvalidInput({ email: 'That is your own address. Enter the other guardian’s.' });
  }
}

async function notifyAdmins(transaction: Context): Promise<void> {
  await queueNotice(transaction, {
    kind: 'family',
    userIds: await listStaffIds(transaction.db, 'admin'),
    title: 'Second guardian to confirm',
    body: 'A parent has proposed a second guardian for their child.',
    path: '/admin/guardians',
    gatherKey: 'guardianProposals',
  });
}

/** The answer is the same whether or not the address is on the roster, and its owner is not told. */
export async function proposeGuardian(
  context: CallerContext,
  { athleteId, name, email }: Input<'proposeGuardian'>,
): Promise<Output<'proposeGuardian'>> {
  assertOwnAthlete(context.caller, athleteId);
  await assertNotOwnEmail(context, email);

  return runInTransaction(context, async (transaction) => {
    const { db, caller, now } = transaction;
    const child = await lockChild(db, athleteId);
    assertActive(child);
    if (child.secondGuardianId) throw new Refusal(GUARDIAN_LIMIT);

    const invitation = await db
      .insertInto('guardian_invitations')
      .values({ athlete_id: athleteId, proposed_by: caller.id, name, email, created_at: now })
      .onConflict((conflict) => conflict.column('athlete_id').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!invitation) throw new Refusal(GUARDIAN_LIMIT);

    await notifyAdmins(transaction);
    return { invitationId: invitation.id };
  });
}
