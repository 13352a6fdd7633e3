import type { Zone } from './paces';

export const MAX_PLAN_WEEKS = 26;
export const MAX_WEEK_SESSIONS = 10;

export interface PlanSession {
  /** Stays the same when the plan is edited, because progress refers to it. */
  id: string;
  title: string;
  notes: string;
  /** Set for a run, to show the athlete's own pace. */
  zone: Zone | null;
  /** Set for a session that is a strength or mobility routine. */
  routineId: string | null;
}

export interface PlanWeek<Session = PlanSession> {
  sessions: Session[];
}

export interface NextSession extends PlanSession {
  weekNumber: number;
}

/** The first open session after the last one done, so that a skipped session waits until the end. */
export function findNextSession(weeks: PlanWeek[], doneSessionIds: string[]): NextSession | null {
  const sessions = weeks.flatMap((week, weekIndex) =>
    week.sessions.map((session) => ({ ...session, weekNumber: weekIndex + 1 })),
  );
  const doneFlags = sessions.map(({ id }) => doneSessionIds.includes(id));
  return sessions[doneFlags.lastIndexOf(true) + 1] ?? sessions[doneFlags.indexOf(false)] ?? null;
}

export function countSessions(weeks: PlanWeek<unknown>[]): number {
  return weeks.reduce((count, week) => count + week.sessions.length, 0);
}
