import type { Output } from '@runclub/contract';
import { subHours } from 'date-fns/subHours';
import { sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { CallerContext } from '../../context';
import { formatInstant } from '../../db/expressions';
import { hasParticipant } from '../bookings/store';
import { isInClubAudience } from './announcement-audience';

const CLUB_ANNOUNCEMENT_HOURS = 7 * 24;

/** A club announcement is listed for a week, and a practice's until the end of its date. */
export async function listAnnouncements({
  db,
  caller,
  now,
  today,
}: CallerContext): Promise<Output<'listAnnouncements'>> {
  const isForClub = sql<boolean>`(
    announcements.practice_id is null
    and announcements.created_at > ${subHours(now, CLUB_ANNOUNCEMENT_HOURS)}
    and ${isInClubAudience(sql.val(caller.id))})`;
  const isBooked = hasParticipant(sql.ref('announcements.practice_id'), caller.athleteIds);
  const isForOwnPractice = sql<boolean>`(
    (select date from practices where id = announcements.practice_id) >= ${today}
    and (${caller.permissions.coach} or ${isBooked}))`;

  const announcements = await db
    .selectFrom('announcements')
    .innerJoin('users', 'users.id', 'announcements.author_id')
    .select((eb) => [
      'announcements.id',
      'announcements.text',
      'users.display_name as authorName',
      formatInstant('announcements.created_at').as('createdAt'),
      jsonObjectFrom(
        eb
          .selectFrom('practices')
          .select(['practices.id', 'practices.title', 'practices.date'])
          .whereRef('practices.id', '=', 'announcements.practice_id'),
      ).as('practice'),
    ])
    .where((eb) => eb.or([isForClub, isForOwnPractice]))
    .orderBy('announcements.sequence', 'desc')
    .execute();
  return { announcements };
}
