import { sql } from 'kysely';
import { type Context, runInTransaction } from '../src/context';
import { redactDatabaseUrl } from '../src/db/connect';
import type { Database } from '../src/db/database';
import { DEMO_SCHEMA, isDemoDatabase } from '../src/db/demo-marker';
import { StartupError } from '../src/settings';
import { seedDemoClub } from './demo';

/** Marks an empty database as a demo. Refuses any other: dev mail shows sign-in codes to anyone. */
export async function claimDemoDatabase(db: Database, databaseUrl: string): Promise<void> {
  if (await isDemoDatabase(db)) return;

  const tables = await db.introspection.getTables();
  if (tables.length > 0) {
    throw new StartupError(
      `${redactDatabaseUrl(databaseUrl)} holds a real club or other data, so the dev server will not use it.\n` +
        'Set DATABASE_URL to a new or empty database.',
    );
  }
  await db.schema.createSchema(DEMO_SCHEMA).execute();
}

export async function eraseDemoDatabase(db: Database): Promise<void> {
  await sql`drop schema if exists public, graphile_worker cascade`.execute(db);
  await sql`create schema public`.execute(db);
}

/** Seeds once, so that what a developer enters survives a restart. */
export async function seedEmptyDemoDatabase(context: Context): Promise<void> {
  const user = await context.db.selectFrom('users').select('id').limit(1).executeTakeFirst();
  if (!user) await runInTransaction(context, seedDemoClub);
}
