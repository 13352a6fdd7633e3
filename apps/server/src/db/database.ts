import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { AccountTables } from '../features/accounts/tables';
import type { AthleteTables } from '../features/athletes/tables';
import type { AttendanceTables } from '../features/attendance/tables';
import type { BillingTables } from '../features/billing/tables';
import type { BookingTables } from '../features/bookings/tables';
import type { CalendarTables } from '../features/calendar/tables';
import type { ChatTables } from '../features/chat/tables';
import type { ClubTables } from '../features/club/tables';
import type { FamilyTables } from '../features/families/tables';
import type { GroupTables } from '../features/groups/tables';
import type { LibraryTables } from '../features/library/tables';
import type { MemberTables } from '../features/members/tables';
import type { ModerationTables } from '../features/moderation/tables';
import type { NoticeTables } from '../features/notices/tables';
import type { PracticeTables } from '../features/practices/tables';
import type { PrivacyTables } from '../features/privacy/tables';
import type { ResultTables } from '../features/results/tables';
import type { WaitlistTables } from '../features/waitlist/tables';
import type { WallTables } from '../features/wall/tables';
import type { WorkoutTables } from '../features/workouts/tables';
import { createPreparingPool } from './preparing-pool';

export type Tables = AccountTables &
  AthleteTables &
  AttendanceTables &
  BillingTables &
  BookingTables &
  CalendarTables &
  ChatTables &
  ClubTables &
  FamilyTables &
  GroupTables &
  LibraryTables &
  MemberTables &
  ModerationTables &
  NoticeTables &
  PracticeTables &
  PrivacyTables &
  ResultTables &
  WaitlistTables &
  WallTables &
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
