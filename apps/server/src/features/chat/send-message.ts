import type { Input, Output } from '@runclub/contract';
import type { Thread } from '@runclub/contract/features/chat';
import { checkSending } from '@runclub/domain/chat';
import { formatDay } from '@runclub/domain/date-format';
import { type RawBuilder, sql } from 'kysely';
import { type CallerContext, runInTransaction } from '../../context';
import { NotFound, Refusal } from '../../http/refusal';
import { getContentPath } from '../moderation/content';
import { listRecipientIds } from '../moderation/recipients';
import { queueNotice } from '../notices/queue-notice';
import { findThread, IS_THREAD_BOOKING } from './store';

/** The booked adults, and the coaches who have written in the thread. */
function selectParticipantIds(practiceId: string): RawBuilder<string[]> {
  return sql`array(
    select athletes.member_id
    from bookings join athletes on athletes.id = bookings.athlete_id
    where bookings.practice_id = ${practiceId} and ${IS_THREAD_BOOKING}
    union
    select id from members join users using (id)
    where members.role <> 'member' and users.suspension_reason is null
      and id = any(array(select author_id from messages where practice_id = ${practiceId})))`;
}

/** The notice has no name or text, because a later block or deletion could not recall a push. */
async function notifyParticipants(transaction: CallerContext, thread: Thread): Promise<void> {
  const participantIds = selectParticipantIds(thread.practiceId);
  await queueNotice(transaction, {
    kind: 'chat',
    userIds: await listRecipientIds(transaction, participantIds, 'readChat'),
    title: 'New chat messages',
    body: `${thread.title}, ${formatDay(thread.date)} ${thread.time}`,
    path: getContentPath('message', thread.practiceId),
    gatherKey: thread.id,
  });
}

export async function sendMessage(
  context: CallerContext,
  { practiceId, text }: Input<'sendMessage'>,
): Promise<Output<'sendMessage'>> {
  const thread = await findThread(context, practiceId);
  if (!thread) throw new NotFound('chat');
  const refusal = checkSending(thread.state);
  if (refusal) throw new Refusal(refusal);

  return runInTransaction(context, async (transaction) => {
    const { db, caller, now } = transaction;
    const message = await db
      .insertInto('messages')
      .values({ practice_id: practiceId, author_id: caller.id, text, created_at: now })
      .returning('id')
      .executeTakeFirstOrThrow();
    await notifyParticipants(transaction, thread);
    return message;
  });
}
