import { getPermissions } from '@runclub/domain/permissions';
import { SESSION_IDLE_DAYS } from '@runclub/domain/sign-in';
import { subHours } from 'date-fns/subHours';
import type { Caller, Context } from '../../context';
import { collectStrings } from '../../db/expressions';
import { precompileQuery } from '../../db/precompile-query';
import { readSessionId, signToken } from './tokens';

/** `last_used_at` is written at most this often, so that a read stays a read. */
const TOUCH_INTERVAL_HOURS = 1;

/** Sessions last used before this instant have expired. */
export function getSessionCutoff(now: Date): Date {
  return subHours(now, SESSION_IDLE_DAYS * 24);
}

/** Returns the new session's token. */
export async function createSession(
  { db, now, settings }: Context,
  userId: string,
): Promise<string> {
  const session = await db
    .insertInto('sessions')
    .values({ user_id: userId, last_used_at: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  return signToken(settings, userId, session.id);
}

const querySession = precompileQuery((db, sessionId: string) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.user_id')
    .innerJoin('members', 'members.id', 'users.id')
    .innerJoin('athletes', 'athletes.member_id', 'users.id')
    .leftJoin('memberships', 'memberships.member_id', 'users.id')
    .select((eb) => [
      'users.id',
      'users.suspension_reason',
      'members.role',
      'memberships.status',
      'sessions.last_used_at',
      'athletes.id as selfAthleteId',
      collectStrings(
        eb
          .selectFrom('guardianships')
          .select('athlete_id')
          .whereRef('guardian_id', '=', 'users.id'),
      ).as('childIds'),
    ])
    .where('sessions.id', '=', sessionId)
    .compile(),
);

/** Reads role, suspension, membership and family on every call, so that a change applies at once. */
export async function findCaller(
  { db, now, settings }: Context,
  token: string,
): Promise<Caller | null> {
  const sessionId = readSessionId(settings, token);
  if (!sessionId) return null;

  const [row] = await querySession(db, sessionId);
  if (!row || row.last_used_at < getSessionCutoff(now)) return null;

  if (row.last_used_at < subHours(now, TOUCH_INTERVAL_HOURS)) {
    await db
      .updateTable('sessions')
      .set({ last_used_at: now })
      .where('id', '=', sessionId)
      .execute();
  }
  return {
    id: row.id,
    sessionId,
    role: row.role,
    selfAthleteId: row.selfAthleteId,
    athleteIds: [row.selfAthleteId, ...row.childIds],
    permissions: getPermissions({
      role: row.role,
      isSuspended: row.suspension_reason !== null,
      isGuardian: row.childIds.length > 0,
      membershipStatus: row.status,
    }),
  };
}
