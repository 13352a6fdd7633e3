import { formatNoticeBody, hasMailFallback } from '@runclub/domain/notice';
import type { Context } from '../../context';
import { matchAny } from '../../db/expressions';
import type { PushTicket } from './push-sender';
import { IS_UNREAD, isUnmuted } from './store';

/** About eight minutes of retries. After that, mail is the faster way to report a cancellation. */
const MAX_RETRIES_BEFORE_MAIL = 5;

/** One notice, sent to one device. */
export interface Push {
  noticeId: string;
  tokenId: string;
}

/** Sends the notices that are unread, unmuted and unexpired to their users' devices. */
export async function pushNotices(
  { db, now, ports }: Context,
  noticeIds: string[],
  retryCount: number,
): Promise<(Push & PushTicket)[]> {
  if (!ports.push) return [];
  const rows = await db
    .selectFrom('notices')
    .innerJoin('sessions', 'sessions.user_id', 'notices.user_id')
    .innerJoin('push_tokens', 'push_tokens.session_id', 'sessions.id')
    .select([
      'notices.id as noticeId',
      'notices.kind',
      'notices.title',
      'notices.body',
      'notices.path',
      'notices.practice_id as practiceId',
      'notices.gathered_count as count',
      'notices.expires_at as expiresAt',
      'push_tokens.id as tokenId',
      'push_tokens.token',
    ])
    .where('notices.id', '=', matchAny(noticeIds))
    .where('notices.expires_at', '>', now)
    .where(IS_UNREAD)
    .where(isUnmuted())
    .execute();
  const pushes = rows.filter(
    ({ kind }) => retryCount <= MAX_RETRIES_BEFORE_MAIL || !hasMailFallback(kind),
  );

  const tickets = await ports.push.send(
    pushes.map(({ token, title, noticeId, path, practiceId, expiresAt, ...notice }) => ({
      to: token,
      title,
      body: formatNoticeBody(notice),
      data: { noticeId, path, ...(practiceId && { practiceId }) },
      expiresAt,
    })),
  );
  return pushes.map(({ noticeId, tokenId }, index) => {
    const ticket = tickets[index];
    if (!ticket) throw new Error(`PushSender returned no ticket at index ${index}`);
    return { noticeId, tokenId, ...ticket };
  });
}
