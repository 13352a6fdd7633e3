import { readdir, readFile } from 'node:fs/promises';
import { runMigrations } from 'graphile-worker';
import { Kysely, type Migration, Migrator, PostgresDialect, sql } from 'kysely';
import { connectClient, createPool } from './connect';

/** The build copies this directory next to the server bundle. */
const MIGRATIONS_DIRECTORY = new URL('./migrations/', import.meta.url);

export async function readMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const fileName of await readdir(MIGRATIONS_DIRECTORY)) {
    if (!fileName.endsWith('.sql')) continue;
    const script = await readFile(new URL(fileName, MIGRATIONS_DIRECTORY), 'utf8');
    migrations[fileName] = {
      async up(db) {
        await sql.raw(script).execute(db);
      },
    };
  }
  return migrations;
}

/**
 * Updates the job queue's schema, then applies the pending migrations in one transaction.
 * Servers that start together take turns. No query timeout applies.
 */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const lockClient = await connectClient(databaseUrl);
  const pool = createPool(databaseUrl, { max: 1 });
  try {
    await lockClient.query(`select pg_advisory_lock(hashtextextended('migrations', 0))`);
    await runMigrations({ pgPool: pool });
    const { error } = await new Migrator({
      db: new Kysely({ dialect: new PostgresDialect({ pool }) }),
      provider: { getMigrations: readMigrations },
    }).migrateToLatest();
    if (error) throw error as Error;
  } finally {
    await pool.end();
    await lockClient.end();
  }
}
