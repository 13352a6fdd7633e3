/** A calendar leaves the club's control, so it names no athlete and omits the free-text description. */
import { addDays } from '@runclub/domain/calendar';
import { PROGRAM_LABELS } from '@runclub/domain/practice';
import { getEnd } from '@runclub/domain/practice-notices';
import { secondsInHour } from 'date-fns/constants';
import { ICalCalendar, type ICalEventData, ICalEventStatus } from 'ical-generator';
import { type Expression, sql } from 'kysely';
import type { Context } from '../../context';
import { listFamilyAthleteIds } from '../bookings/candidates';
import { hasParticipant } from '../bookings/store';
import { getClub } from '../club/get-club';
import { NOTICE_PRACTICE_COLUMNS } from '../practices/store';

const FEED_HISTORY_DAYS = 60;

async function listEvents(
  { db, now, settings }: Context,
  condition: Expression<boolean>,
): Promise<ICalEventData[]> {
  const practices = await db
    .selectFrom('practices')
    .select([...NOTICE_PRACTICE_COLUMNS, 'program', 'revision', 'cancelled_at'])
    .where(condition)
    .orderBy('starts_at')
    .execute();
  return practices.map((practice) => ({
    // A calendar app replaces its copy of an event that has the same id and a higher sequence.
    id: practice.id,
    sequence: practice.revision,
    stamp: now,
    start: practice.startsAt,
    end: getEnd(practice),
    // Several calendar apps ignore the status, so the title repeats it.
    summary: practice.cancelled_at ? `Cancelled: ${practice.title}` : practice.title,
    status: practice.cancelled_at ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
    location: practice.locationText,
    description: `${PROGRAM_LABELS[practice.program]} practice`,
    url: `${settings.publicUrl}/practices/${practice.id}`,
  }));
}

/** One event for each practice that the user or any of their children has booked. */
export async function renderFeed(context: Context, userId: string): Promise<string> {
  const athleteIds = await listFamilyAthleteIds(context.db, userId);
  const events = await listEvents(
    context,
    sql`date >= ${addDays(context.today, -FEED_HISTORY_DAYS)}
      and ${hasParticipant(sql.ref('practices.id'), athleteIds)}`,
  );
  const { name } = await getClub(context);
  return new ICalCalendar({ name, ttl: secondsInHour, events }).toString();
}

/** Has no calendar name, with which some apps would import the event into a new calendar. */
export async function renderEvent(context: Context, practiceId: string): Promise<string> {
  const events = await listEvents(context, sql`id = ${practiceId}`);
  return new ICalCalendar({ events }).toString();
}
