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
import { createPool } from './connect';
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

export const POOL_SIZE = 10;
/** A new connection has to prepare every statement again, so a quiet club keeps its connections. */
const IDLE_TIMEOUT_MS = 180_000;
/** Frees a connection whose database host has stopped answering without closing it. */
const QUERY_TIMEOUT_MS = 30_000;

export const PLANNER_SETTINGS = {
  // Compiling takes several times as long as running even the largest report.
  jit: 'off',
  // The default suits spinning disks, and prefers scanning a table to a few dozen index lookups.
  random_page_cost: '1.1',
};

// By default pg parses `date` to local midnight and leaves `count(*)` a string.
pg.types.setTypeParser(pg.types.builtins.DATE, String);
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

async function applyPlannerSettings(client: pg.ClientBase): Promise<void> {
  await client.query('select set_config(key, value, false) from json_each_text($1)', [
    PLANNER_SETTINGS,
  ]);
}

export function openDatabase(databaseUrl: string): Database {
  const pool = createPool(databaseUrl, {
    max: POOL_SIZE,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    onConnect: applyPlannerSettings,
  });
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool: createPreparingPool(pool) }) });
}
