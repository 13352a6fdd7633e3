import { type RawBuilder, sql } from 'kysely';
import type { Context } from '../../context';
import type { Job } from '../../jobs/job';
import { selectConsentVersion } from '../athletes/store';

/** Describes the athletes that a client holds. */
export interface Cursor {
  /** A new club date or a new consent text starts a new epoch, with a full download. */
  epoch: string;
  /** The oldest transaction that may not have committed before the client's last read. */
  transactionId: string;
}

/** Call it before reading the athletes, so that a change in between is sent again, and not missed. */
export async function createCursor({ db, today }: Context): Promise<Cursor> {
  const { consentVersion, transactionId } = await db
    .selectNoFrom([
      selectConsentVersion().as('consentVersion'),
      sql<string>`pg_snapshot_xmin(pg_current_snapshot())`.as('transactionId'),
    ])
    .executeTakeFirstOrThrow();
  return { epoch: `${today}-${consentVersion}`, transactionId };
}

export function serializeCursor({ epoch, transactionId }: Cursor): string {
  return `${epoch}.${transactionId}`;
}

export function parseCursor(text: string): Cursor {
  const [epoch = '', transactionId = '0'] = text.split('.');
  return { epoch, transactionId };
}

/** A cursor from a later transaction than `current` predates the restore of a backup. */
export function canContinue(cursor: Cursor, current: Cursor): boolean {
  return (
    cursor.epoch === current.epoch && Number(cursor.transactionId) <= Number(current.transactionId)
  );
}

export function selectChangedAthleteIds({ transactionId }: Cursor): RawBuilder<string[]> {
  // The upper bound gives the prepared plan a narrow range, for which it uses the index.
  return sql`array(
    select distinct athlete_id from athlete_changes
    where transaction_id between ${transactionId}::xid8 and pg_snapshot_xmax(pg_current_snapshot()))`;
}

export const purgeAthleteChangesJob: Job = {
  name: 'purgeAthleteChanges',
  cron: '53 3 * * *',
  async run({ db }) {
    // The triggers date each row by the database's clock. No cursor outlives its club date.
    await db
      .deleteFrom('athlete_changes')
      .where('created_at', '<', sql<Date>`now() - interval '2 days'`)
      .execute();
  },
};
