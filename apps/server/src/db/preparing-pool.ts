import type { PostgresPool, PostgresPoolClient } from 'kysely';
import pg from 'pg';

/** Bounds the memory that prepared statements take on each connection. */
const MAX_PREPARED_STATEMENTS = 1000;
const MAX_PREPARED_PARAMETERS = 50;

/** SQLSTATE classes: connection exception, insufficient resources, server shutdown. */
const UNAVAILABLE_SQLSTATE = /^(08|53|57P)/;

export class DatabaseUnavailableError extends Error {
  constructor(cause: NodeJS.ErrnoException) {
    // A connection refused on both IPv4 and IPv6 is an AggregateError with an empty message.
    super(`PostgreSQL is unavailable: ${cause.message || String(cause.code)}`, { cause });
  }
}

function isStatementError(error: unknown): boolean {
  return error instanceof pg.DatabaseError && !UNAVAILABLE_SQLSTATE.test(error.code ?? '');
}

/** Adapts a pool for Kysely, which on its own has PostgreSQL parse and plan every query anew. */
export function createPreparingPool(pool: pg.Pool): PostgresPool {
  const statementNames = new Map<string, string>();

  function getStatementName(text: string, parameterCount: number): string | undefined {
    const canPrepare =
      statementNames.size < MAX_PREPARED_STATEMENTS && parameterCount <= MAX_PREPARED_PARAMETERS;
    if (canPrepare && !statementNames.has(text)) {
      statementNames.set(text, `statement_${statementNames.size}`);
    }
    return statementNames.get(text);
  }

  function wrapClient(client: pg.PoolClient): PostgresPoolClient {
    /** Once set, a rollback fails at once, and the release closes the connection instead. */
    let connectionError: DatabaseUnavailableError | undefined;

    async function query(text: string, values: unknown[]): Promise<pg.QueryResult> {
      if (connectionError) throw connectionError;
      try {
        return await client.query({ name: getStatementName(text, values.length), text, values });
      } catch (error) {
        if (isStatementError(error)) throw error;
        connectionError = new DatabaseUnavailableError(error as Error);
        throw connectionError;
      }
    }

    const release = (): void => client.release(connectionError);
    // The cast drops Kysely's cursor overload, which is unreachable without a cursor option.
    return { query, release } as unknown as PostgresPoolClient;
  }

  return {
    connect: () =>
      pool.connect().then(wrapClient, (error: Error) => {
        throw new DatabaseUnavailableError(error);
      }),
    end: () => pool.end(),
  };
}
