import pg from 'pg';
import { StartupError } from '../settings';

const CONNECTION_TIMEOUT_MS = 4000;
/** Includes the wait for a free connection. */
const POOL_CONNECTION_TIMEOUT_MS = 10_000;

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

function ignoreDisconnect(): void {
  // An unhandled error event ends the process. A query on the connection fails with its own error.
}

/** Opens one connection outside any pool. */
export async function connectClient(databaseUrl: string): Promise<pg.Client> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  }).on('error', ignoreDisconnect);
  await client.connect();
  return client;
}

interface PoolOptions extends Omit<pg.PoolConfig, 'onConnect'> {
  /** The pool awaits this before it hands out a new connection, which pg's own types omit. */
  onConnect?: (client: pg.ClientBase) => Promise<void>;
}

export function createPool(databaseUrl: string, options: PoolOptions): pg.Pool {
  return new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: POOL_CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    ...options,
  })
    .on('error', ignoreDisconnect)
    .on('connect', (client) => client.on('error', ignoreDisconnect));
}

export async function checkConnection(databaseUrl: string): Promise<void> {
  const client = await connectClient(databaseUrl).catch((error: Error) => {
    throw createConnectionError(databaseUrl, error);
  });
  await client.end();
}
