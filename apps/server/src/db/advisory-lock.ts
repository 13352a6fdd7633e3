import { sql } from 'kysely';
import type { Database } from './database';

/** Serializes the transactions that use the same `key`. The lock is held until the transaction ends. */
export async function acquireAdvisoryLock(db: Database, key: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(db);
}
