import pg from 'pg';
import { StartupError } from '../settings';

const CONNECTION_TIMEOUT_MS = 4000;

/** The URL without its password, which can also be a query parameter. */
export function redactDatabaseUrl(databaseUrl: string): string {
  const url = new URL(databaseUrl);
  url.password = '';
  url.search = '';
  return url.href;
}

export function createConnectionError(
  databaseUrl: string,
  cause: NodeJS.ErrnoException,
): StartupError {
  return new StartupError(
    `Cannot connect to PostgreSQL at ${redactDatabaseUrl(databaseUrl)} ` +
      `(${cause.message || String(cause.code)}).\n` +
      'Start PostgreSQL there, or give another address in DATABASE_URL, in the environment or in .env.',
  );
}

/** Opens one connection outside the pool, for use at startup. */
export async function connectClient(databaseUrl: string): Promise<pg.Client> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  return client;
}

export async function checkConnection(databaseUrl: string): Promise<void> {
  const client = await connectClient(databaseUrl).catch((error: Error) => {
    throw createConnectionError(databaseUrl, error);
  });
  await client.end();
}
