/** Creates and drops databases on the PostgreSQL server that development and tests use. */
import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { connectClient, createConnectionError } from '../src/db/connect';
import { coreVariables, loadEnvironment, parseVariables, StartupError } from '../src/settings';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/runclub_dev';
const MAINTENANCE_DATABASE = 'postgres';
const UNDEFINED_DATABASE = '3D000';

export function getDevDatabaseUrl(): string {
  const environment = { DATABASE_URL: loadEnvironment().DATABASE_URL || DEFAULT_DATABASE_URL };
  return parseVariables(coreVariables.pick(['DATABASE_URL']), environment).DATABASE_URL;
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

async function executeOnServer(databaseUrl: string, statement: string): Promise<void> {
  const client = await connectClient(replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE)).catch(
    (error: Error) => {
      throw createConnectionError(databaseUrl, error);
    },
  );
  try {
    await client.query(statement);
  } catch (error) {
    throw new StartupError(`PostgreSQL refused "${statement}": ${(error as Error).message}`);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    const client = await connectClient(databaseUrl);
    await client.end();
  } catch (error) {
    const isMissing = error instanceof pg.DatabaseError && error.code === UNDEFINED_DATABASE;
    if (!isMissing) throw createConnectionError(databaseUrl, error as Error);
    const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
    await executeOnServer(databaseUrl, `create database ${pg.escapeIdentifier(name)}`);
  }
}

export interface ScratchDatabase {
  url: string;
  drop: () => Promise<void>;
}

export async function createScratchDatabase(): Promise<ScratchDatabase> {
  const serverUrl = getDevDatabaseUrl();
  const name = `runclub_scratch_${randomBytes(6).toString('hex')}`;
  await executeOnServer(serverUrl, `create database ${name} template template0 encoding 'UTF8'`);
  return {
    url: replaceDatabaseName(serverUrl, name),
    drop: () => executeOnServer(serverUrl, `drop database ${name} with (force)`),
  };
}
