import type { Context } from '../../context';
import { matchAny } from '../../db/expressions';
import { computeKeyedHash } from '../../keyed-hash';
import type { Settings } from '../../settings';

function hashEmail(settings: Settings, email: string): string {
  return computeKeyedHash(settings, 'erased-email', email);
}

export async function recordErasedEmail({ db, settings }: Context, email: string): Promise<void> {
  await db
    .insertInto('erased_emails')
    .values({ email_hash: hashEmail(settings, email) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Those of `emails` whose member was erased, going by the keyed hashes that remain. */
export async function findErasedEmails(
  { db, settings }: Context,
  emails: string[],
): Promise<Set<string>> {
  const rows = await db.selectFrom('erased_emails').select('email_hash').execute();
  if (rows.length === 0) return new Set();
  const hashes = new Set(rows.map((row) => row.email_hash));
  return new Set(emails.filter((email) => hashes.has(hashEmail(settings, email))));
}

/** Call when an admin puts erased addresses back on the roster. */
export async function forgetErasedEmails(
  { db, settings }: Context,
  emails: string[],
): Promise<void> {
  const hashes = emails.map((email) => hashEmail(settings, email));
  await db.deleteFrom('erased_emails').where('email_hash', '=', matchAny(hashes)).execute();
}
