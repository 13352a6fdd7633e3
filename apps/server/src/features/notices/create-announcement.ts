import type { Input, Output } from '@runclub/contract';
import { formatPracticeLabel } from '@runclub/domain/practice-notices';
import { sql } from 'kysely';
import { type AuthorContext, type Context, runInTransaction } from '../../context';
import { IS_PARTICIPANT } from '../bookings/store';
import { NOTICE_PRACTICE_COLUMNS } from '../practices/store';
import { isInClubAudience } from './announcement-audience';
import { queuePracticeNotice } from './practice-notices';
import { type NewNotice, queueNotice } from './queue-notice';

type AnnouncementNotice = Pick<NewNotice, 'kind' | 'body' | 'actorId' | 'announcementId'>;

async function notifyClub(transaction: Context, notice: AnnouncementNotice): Promise<void> {
  const users = await transaction.db
    .selectFrom('users')
    .select('id')
    .where(isInClubAudience(sql.ref('users.id')))
    .execute();
  const userIds = users.map((user) => user.id).filter((id) => id !== notice.actorId);
  await queueNotice(transaction, { ...notice, userIds, title: 'Club announcement', path: '/' });
}

async function notifyPractice(
  transaction: Context,
  practiceId: string,
  notice: AnnouncementNotice,
): Promise<void> {
  const practice = await transaction.db
    .selectFrom('practices')
    .select(NOTICE_PRACTICE_COLUMNS)
    .select(
      sql<string[]>`array(
        select athlete_id from bookings
        where practice_id = practices.id and ${IS_PARTICIPANT})`.as('athleteIds'),
    )
    .where('id', '=', practiceId)
    .executeTakeFirstOrThrow();
  await queuePracticeNotice(
    transaction,
    { practiceId, athleteIds: practice.athleteIds },
    { ...notice, title: `About ${formatPracticeLabel(practice, transaction.today)}` },
  );
}

export function createAnnouncement(
  context: AuthorContext,
  { text, practiceId }: Input<'createAnnouncement'>,
): Promise<Output<'createAnnouncement'>> {
  return runInTransaction(context, async (transaction) => {
    const { db, caller, now } = transaction;
    const { id } = await db
      .insertInto('announcements')
      .values({ author_id: caller.id, practice_id: practiceId ?? null, text, created_at: now })
      .returning('id')
      .executeTakeFirstOrThrow();
    const notice: AnnouncementNotice = {
      kind: 'announcement',
      body: text,
      actorId: caller.id,
      announcementId: id,
    };
    if (practiceId) await notifyPractice(transaction, practiceId, notice);
    else await notifyClub(transaction, notice);
    return { id };
  });
}
