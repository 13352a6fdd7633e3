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

function rethrowQueryError(error: Error): never {
  const isQueryFault =
    error instanceof pg.DatabaseError && !UNAVAILABLE_SQLSTATE.test(error.code ?? '');
  throw isQueryFault ? error : new DatabaseUnavailableError(error);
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

  return {
    async connect() {
      const client = await pool.connect().catch((error: Error) => {
        throw new DatabaseUnavailableError(error);
      });
      const query = (text: string, values: unknown[]): Promise<pg.QueryResult> =>
        client
          .query({ name: getStatementName(text, values.length), text, values })
          .catch(rethrowQueryError);
      // The cast drops Kysely's cursor overload, which is unreachable without a cursor option.
      return { query, release: () => client.release() } as unknown as PostgresPoolClient;
    },
    end: () => pool.end(),
  };
}
