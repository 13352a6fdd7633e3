import type { CalendarDate } from '@runclub/domain/calendar';
import type { Permissions, Role } from '@runclub/domain/permissions';
import type { FastifyBaseLogger } from 'fastify';
import { convertToClubTime } from './club-time';
import type { Database } from './db/database';
import type { Ports } from './ports';
import type { Settings } from './settings';

export interface Dependencies {
  db: Database;
  ports: Ports;
  settings: Settings;
  log: FastifyBaseLogger;
}

/** What one request or job runs with. The clock is read once, at its start. */
export interface Context extends Dependencies {
  now: Date;
  today: CalendarDate;
}

export interface PublicContext extends Context {
  /** The client's IPv4 address or IPv6 /64 prefix. */
  network: string;
}

export interface Caller {
  /** The id of both the user and the member. */
  id: string;
  sessionId: string;
  role: Role;
  permissions: Permissions;
  selfAthleteId: string;
  /** `selfAthleteId` and the ids of the caller's children. */
  athleteIds: string[];
}

export interface CallerContext extends Context {
  caller: Caller;
}

/** For a handler that needs only the caller's id, so that seeds can call it without a session. */
export type AuthorContext = Context & { caller: Pick<Caller, 'id'> };

export function createContext(dependencies: Dependencies): Context {
  const now = dependencies.ports.clock.getNow();
  const today = convertToClubTime(now, dependencies.settings.timeZone).date;
  return { ...dependencies, now, today };
}

/** Runs `callback` with a context whose `db` is a transaction. Joins one that is already open. */
export function runInTransaction<TContext extends Context, Result>(
  context: TContext,
  callback: (transaction: TContext) => Promise<Result>,
): Promise<Result> {
  if (context.db.isTransaction) return callback(context);
  return context.db.transaction().execute((db) => callback({ ...context, db }));
}
