import type { Input, Output } from '@runclub/contract';
import { type Context, runInTransaction } from '../../context';
import type { Database } from '../../db/database';
import { selectConsentVersion } from '../athletes/store';
import { queueFamilyNotice } from './queue-family-notice';

async function listActiveGuardianIds(db: Database): Promise<string[]> {
  const rows = await db
    .selectFrom('guardianships')
    .innerJoin('athletes', 'athletes.id', 'guardianships.athlete_id')
    .select('guardian_id')
    .distinct()
    .where('athletes.active', '=', true)
    .execute();
  return rows.map((row) => row.guardian_id);
}

/** An unchanged text makes no new version, so that guardians are not asked again for nothing. */
export function publishConsentText(
  context: Context,
  { body }: Input<'publishConsentText'>,
): Promise<Output<'publishConsentText'>> {
  return runInTransaction(context, async (transaction) => {
    const { db, now } = transaction;
    // Makes concurrent edits take consecutive versions.
    await db.selectFrom('club').select('name').forNoKeyUpdate().execute();
    const current = await db
      .selectFrom('consent_texts')
      .select(['version', 'body'])
      .where('version', '=', selectConsentVersion())
      .executeTakeFirstOrThrow();
    if (current.body === body) return { version: String(current.version) };

    const version = current.version + 1;
    await db.insertInto('consent_texts').values({ version, body, created_at: now }).execute();
    await queueFamilyNotice(transaction, 'consentTextChanged', await listActiveGuardianIds(db));
    return { version: String(version) };
  });
}
