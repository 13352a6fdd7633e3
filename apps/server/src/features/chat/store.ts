import type { Thread } from '@runclub/contract/features/chat';
import { addDays } from '@runclub/domain/calendar';
import { getChatState, getChatWindow, getThreadId } from '@runclub/domain/chat';
import { type SelectQueryBuilder, sql } from 'kysely';
import { convertToClubTime } from '../../club-time';
import type { CallerContext, Context } from '../../context';
import type { Tables } from '../../db/database';

const LISTED_PAST_DAYS = 14;
const LISTED_FUTURE_DAYS = 7;

/** Whether the `bookings` row in scope makes a thread member. A cancelled practice keeps them. */
export const IS_THREAD_BOOKING = sql<boolean>`(
  bookings.attended or bookings.reservation in ('held', 'practiceCancelled'))`;

interface ThreadRow extends Omit<Thread, 'id' | 'state' | 'opens'> {
  startsAt: Date;
  durationMin: number;
}

export type ThreadQuery = SelectQueryBuilder<Tables, 'practices', ThreadRow>;

/** The practices whose thread the caller may read. */
export function selectThreads({ db, caller }: CallerContext): ThreadQuery {
  const threads = db
    .selectFrom('practices')
    .select([
      'id as practiceId',
      'title',
      'date',
      'time',
      'starts_at as startsAt',
      'duration_min as durationMin',
      sql<boolean>`cancelled_at is not null`.as('cancelled'),
    ])
    .where('program', '=', 'adult');
  if (caller.permissions.coach) return threads;

  // A scalar subquery, because with `exists` the planner may read all of the athlete's bookings.
  return threads.where(sql<boolean>`(
    select ${IS_THREAD_BOOKING} from bookings
    where practice_id = practices.id and athlete_id = ${caller.selfAthleteId})`);
}

/** The threads that the caller's list shows and that the unread count covers. */
export function selectListedThreads(context: CallerContext): ThreadQuery {
  return selectThreads(context)
    .where('date', '>=', addDays(context.today, -LISTED_PAST_DAYS))
    .where('date', '<=', addDays(context.today, LISTED_FUTURE_DAYS));
}

export function buildThread(
  { now, settings }: Context,
  { startsAt, durationMin, ...practice }: ThreadRow,
): Thread {
  const chatWindow = getChatWindow({ startsAt, durationMin });
  return {
    ...practice,
    id: getThreadId(practice.practiceId),
    state: getChatState(chatWindow, now),
    opens: convertToClubTime(chatWindow.opensAt, settings.timeZone),
  };
}

/** Returns undefined if the practice has no thread or the caller is not one of its members. */
export async function findThread(
  context: CallerContext,
  practiceId: string,
): Promise<Thread | undefined> {
  const row = await selectThreads(context).where('id', '=', practiceId).executeTakeFirst();
  return row && buildThread(context, row);
}
