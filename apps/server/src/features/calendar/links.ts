import type { Input, Output } from '@runclub/contract';
import type { CallerContext, Context } from '../../context';
import type { Database } from '../../db/database';
import { NotFound } from '../../http/refusal';
import { computeKeyedHash } from '../../keyed-hash';
import type { Settings } from '../../settings';

/** The file name of the user's current feed address. */
export async function getFeedFileName({ db, settings }: Context, userId: string): Promise<string> {
  const user = await db
    .selectFrom('users')
    .select('calendar_feed_version as version')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(() => new NotFound('calendar'));
  return `${computeKeyedHash(settings, 'calendar-feed', `${userId}:${user.version}`)}.ics`;
}

export function getEventFileName(settings: Settings, practiceId: string): string {
  return `${computeKeyedHash(settings, 'calendar-event', practiceId)}.ics`;
}

export async function getCalendarFeed(context: CallerContext): Promise<Output<'getCalendarFeed'>> {
  const { caller, settings } = context;
  const fileName = await getFeedFileName(context, caller.id);
  return { url: `${settings.publicUrl}/feeds/bookings/${caller.id}/${fileName}` };
}

/** Disables the user's current feed address. */
export async function rotateFeedAddress(db: Database, userId: string): Promise<void> {
  await db
    .updateTable('users')
    .set('calendar_feed_version', (eb) => eb('calendar_feed_version', '+', 1))
    .where('id', '=', userId)
    .execute();
}

export async function resetCalendarFeed(
  context: CallerContext,
): Promise<Output<'resetCalendarFeed'>> {
  await rotateFeedAddress(context.db, context.caller.id);
  return getCalendarFeed(context);
}

export async function getCalendarEvent(
  { db, settings }: Context,
  { practiceId }: Input<'getCalendarEvent'>,
): Promise<Output<'getCalendarEvent'>> {
  const { id } = await db
    .selectFrom('practices')
    .select('id')
    .where('id', '=', practiceId)
    .executeTakeFirstOrThrow(() => new NotFound('practice'));
  return { url: `${settings.publicUrl}/feeds/practices/${id}/${getEventFileName(settings, id)}` };
}
