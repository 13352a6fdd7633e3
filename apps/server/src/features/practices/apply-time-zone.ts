import { convertToInstant } from '../../club-time';
import type { Context } from '../../context';

/** After CLUB_TIME_ZONE is corrected, upcoming practices keep the wall-clock time that was entered. */
export async function applyTimeZone({ db, settings, today }: Context): Promise<void> {
  const practices = await db
    .selectFrom('practices')
    .select(['id', 'date', 'time', 'starts_at'])
    .where('date', '>=', today)
    .execute();

  for (const practice of practices) {
    const startsAt = convertToInstant(practice, settings.timeZone);
    if (startsAt.getTime() === practice.starts_at.getTime()) continue;
    await db
      .updateTable('practices')
      .set((eb) => ({ starts_at: startsAt, revision: eb('revision', '+', 1) }))
      .where('id', '=', practice.id)
      .where('starts_at', '=', practice.starts_at)
      .execute();
  }
}
