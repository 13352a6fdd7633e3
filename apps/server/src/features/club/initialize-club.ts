import { UNKNOWN_NAME } from '@runclub/contract/features/accounts';
import { type Context, runInTransaction } from '../../context';
import { enrollMembers } from '../accounts/enroll-members';

const DEFAULT_CLUB_NAME = 'Run Club';

const DEFAULT_CONSENT_TEXT =
  'I am this child’s parent or legal guardian, and I allow them to take part in the club’s ' +
  'practices. The club may keep their name, birth date, emergency phone, attendance and results, ' +
  'and show these to its coaches. If I cannot be reached in an emergency, a coach may get ' +
  'medical help for them. I can withdraw this consent in the app at any time.';

/** Until an admin has claimed, ADMIN_EMAIL is the only admin, so a mistyped one can be corrected. */
async function appointFirstAdmin(context: Context): Promise<void> {
  const { db, settings } = context;
  const claimedAdmin = await db
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.id')
    .select('members.id')
    .where('role', '=', 'admin')
    .executeTakeFirst();
  if (claimedAdmin) return;

  await enrollMembers(context, [{ email: settings.adminEmail, name: UNKNOWN_NAME, plan: 'full' }]);
  await db
    .updateTable('members')
    .set({ role: 'admin' })
    .where('email', '=', settings.adminEmail)
    .execute();

  const formerAdmins = db
    .selectFrom('members')
    .select('id')
    .where('role', '=', 'admin')
    .where('email', '<>', settings.adminEmail);
  await db.deleteFrom('athletes').where('member_id', 'in', formerAdmins).execute();
  await db.deleteFrom('members').where('id', 'in', formerAdmins).execute();
}

/** Creates the rows that every club starts with. Idempotent, and safe for concurrent servers. */
export async function initializeClub(context: Context): Promise<void> {
  await runInTransaction(context, async (transaction) => {
    const { db, now } = transaction;
    await db
      .insertInto('club')
      .values({ name: DEFAULT_CLUB_NAME })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await db
      .insertInto('consent_texts')
      .values({ version: 1, body: DEFAULT_CONSENT_TEXT, created_at: now })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await appointFirstAdmin(transaction);
  });
}
