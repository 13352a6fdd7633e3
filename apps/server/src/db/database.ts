import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { AccountTables } from '../features/accounts/tables';
import type { AthleteTables } from '../features/athletes/tables';
import type { BookingTables } from '../features/bookings/tables';
import type { ClubTables } from '../features/club/tables';
import type { PracticeTables } from '../features/practices/tables';
import type { WorkoutTables } from '../features/workouts/tables';
import { createPreparingPool } from './preparing-pool';

export type Tables = AccountTables &
  AthleteTables &
  BookingTables &
  ClubTables &
  PracticeTables &
  WorkoutTables;

export type Database = Kysely<Tables>;

const POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 10_000;

// By default pg parses `date` to local midnight and leaves `count(*)` a string.
pg.types.setTypeParser(pg.types.builtins.DATE, String);
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

function ignoreDisconnect(): void {
  // The pool replaces the connection, and a query that was using it fails with its own error.
}

export function createPool(databaseUrl: string, size: number): pg.Pool {
  return new pg.Pool({
    connectionString: databaseUrl,
    max: size,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  })
    .on('error', ignoreDisconnect)
    .on('connect', (client) => client.on('error', ignoreDisconnect));
}

export function openDatabase(databaseUrl: string): Database {
  const pool = createPreparingPool(createPool(databaseUrl, POOL_SIZE));
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
}
