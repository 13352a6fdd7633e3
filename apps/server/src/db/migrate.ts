import { readdir, readFile } from 'node:fs/promises';
import { type Migration, Migrator, sql } from 'kysely';
import type { Database } from './database';

/** The build copies this directory next to the server bundle. */
const MIGRATIONS_DIRECTORY = new URL('./migrations/', import.meta.url);

async function readMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const fileName of await readdir(MIGRATIONS_DIRECTORY)) {
    if (!fileName.endsWith('.sql')) continue;
    const script = await readFile(new URL(fileName, MIGRATIONS_DIRECTORY), 'utf8');
    migrations[fileName] = {
      async up(db) {
        // A prepared statement holds one command, and a DO block makes the script one command.
        await sql.raw(`do $migration$ begin\n${script}\nend $migration$`).execute(db);
      },
    };
  }
  return migrations;
}

/** Applies pending migrations in one transaction, under a lock that other servers wait for. */
export async function migrateDatabase(db: Database): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: readMigrations } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error as Error;
}
