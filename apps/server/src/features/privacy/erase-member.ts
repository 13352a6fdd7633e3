import { type Context, runInTransaction } from '../../context';
import type { Database } from '../../db/database';
import { matchAny } from '../../db/expressions';
import { NotFound } from '../../http/refusal';
import { removeMemberJobs } from '../../jobs/job';
import { stopBilling } from '../billing/stop-billing';
import { listFamilyAthleteIds } from '../bookings/candidates';
import { lockFamilyBookings, releaseUncoveredBookings } from '../bookings/release';
import { applyRemainingGuardianPhones } from '../families/guardianships';
import { queueFamilyNotice } from '../families/queue-family-notice';
import { assertNotLastAdmin } from '../members/last-admin';
import { eraseUserPhotos } from '../wall/erase-photos';
import { eraseAthletes } from './erase-athletes';
import { recordErasedEmail } from './erased-emails';

/** Returns the member's email. The lock keeps a claim or an email change from overlapping. */
async function lockMember(db: Database, memberId: string): Promise<string> {
  const member = await db
    .selectFrom('members')
    .select('email')
    .where('id', '=', memberId)
    .forUpdate()
    .executeTakeFirst();
  if (!member) throw new NotFound('member');
  // Waits for a child or a photo that the user is adding, and blocks any further one.
  await db.selectFrom('users').select('id').where('id', '=', memberId).forUpdate().execute();
  return member.email;
}

/** Returns the athletes' ids. The lock keeps a child's other guardian from leaving meanwhile. */
async function lockFamilyAthletes(db: Database, memberId: string): Promise<string[]> {
  const athleteIds = await listFamilyAthleteIds(db, memberId);
  await db
    .selectFrom('athletes')
    .select('id')
    .where('id', '=', matchAny(athleteIds))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  return athleteIds;
}

/** Passes each child who has another guardian to that guardian, and returns those links. */
async function transferChildren(
  db: Database,
  memberId: string,
  athleteIds: string[],
): Promise<{ athleteId: string; guardianId: string }[]> {
  await db.deleteFrom('guardianships').where('guardian_id', '=', memberId).execute();
  await applyRemainingGuardianPhones(db, athleteIds);
  return db
    .updateTable('guardianships')
    .set({ is_primary: true })
    .where('athlete_id', '=', matchAny(athleteIds))
    .returning(['athlete_id as athleteId', 'guardian_id as guardianId'])
    .execute();
}

/** Removes a member, claimed or not, and everything that names them. Opens or joins a transaction. */
export async function eraseMember(context: Context, memberId: string): Promise<void> {
  await runInTransaction(context, async (transaction) => {
    const { db } = transaction;
    await assertNotLastAdmin(transaction, memberId);
    await lockFamilyBookings(transaction, memberId);
    const email = await lockMember(db, memberId);
    const athleteIds = await lockFamilyAthletes(db, memberId);

    const transfers = await transferChildren(db, memberId, athleteIds);
    const transferredIds = transfers.map(({ athleteId }) => athleteId);
    await eraseAthletes(
      transaction,
      athleteIds.filter((id) => !transferredIds.includes(id)),
    );
    await eraseUserPhotos(transaction, memberId);
    await stopBilling(transaction, memberId);
    await removeMemberJobs(db, memberId);
    await db.deleteFrom('members').where('id', '=', memberId).execute();
    await recordErasedEmail(transaction, email);

    for (const guardianId of new Set(transfers.map((transfer) => transfer.guardianId))) {
      await releaseUncoveredBookings(transaction, guardianId);
      await queueFamilyNotice(transaction, 'otherGuardianErased', [guardianId]);
    }
  });
}
