/** Edits to a plan's weeks. Each returns new weeks, and leaves its argument unchanged. */
import { MAX_WEEK_SESSIONS, type PlanWeek } from './training-plan';

export interface SessionPosition {
  weekIndex: number;
  sessionIndex: number;
}

/** Like `Array.splice`, on the sessions of one week. */
export function spliceSessions<Session>(
  weeks: PlanWeek<Session>[],
  { weekIndex, sessionIndex }: SessionPosition,
  deleteCount: number,
  ...inserted: Session[]
): PlanWeek<Session>[] {
  return weeks.map((week, index) => {
    if (index !== weekIndex) return week;
    const sessions = [...week.sessions];
    sessions.splice(sessionIndex, deleteCount, ...inserted);
    return { sessions };
  });
}

/**
 * Where a session lands when it moves one step earlier (-1) or later (1), which at either end of its
 * week is in the adjacent week. Null if that week is full or does not exist.
 */
export function findAdjacentPosition(
  weeks: PlanWeek<unknown>[],
  { weekIndex, sessionIndex }: SessionPosition,
  direction: -1 | 1,
): SessionPosition | null {
  if (weeks[weekIndex]?.sessions[sessionIndex + direction] !== undefined) {
    return { weekIndex, sessionIndex: sessionIndex + direction };
  }
  const sessionCount = weeks[weekIndex + direction]?.sessions.length;
  if (sessionCount === undefined || sessionCount >= MAX_WEEK_SESSIONS) return null;
  return { weekIndex: weekIndex + direction, sessionIndex: direction === 1 ? 0 : sessionCount };
}

export function moveSession<Session>(
  weeks: PlanWeek<Session>[],
  from: SessionPosition,
  to: SessionPosition,
): PlanWeek<Session>[] {
  const session = weeks[from.weekIndex]?.sessions[from.sessionIndex];
  if (session === undefined) return weeks;
  return spliceSessions(spliceSessions(weeks, from, 1), to, 0, session);
}

/** The copy follows the original. Its sessions have no id, so nobody has done them yet. */
export function duplicateWeek<Session extends { id?: string }>(
  weeks: PlanWeek<Session>[],
  weekIndex: number,
): PlanWeek<Session>[] {
  return weeks.flatMap((week, index) => {
    if (index !== weekIndex) return [week];
    return [week, { sessions: week.sessions.map((session) => ({ ...session, id: undefined })) }];
  });
}
