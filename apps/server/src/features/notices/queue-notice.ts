import type { NoticeKind } from '@runclub/domain/notice';
import { addHours } from 'date-fns/addHours';
import { subMinutes } from 'date-fns/subMinutes';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { enqueueJob } from '../../jobs/job';
import { deliverNoticesJob } from './delivery-jobs';

const DEFAULT_LIFETIME_HOURS = 24;
const DELIVERY_BATCH_SIZE = 100;
/** The first of a burst of notices waits this long, so that one push covers the burst. */
const GATHER_DELAY_SEC = 60;
/** A notice that stays unread is pushed again at most this often. */
const GATHER_WINDOW_MIN = 60;

export interface NewNotice {
  kind: NoticeKind;
  userIds: string[];
  /** Title and body are pushed, so they never contain a child's name. */
  title: string;
  body: string;
  /** The address of the screen that the notice opens, such as `/practices/<id>`. */
  path: string;
  /** The user whose name or text the notice contains. It is deleted with that user. */
  actorId?: string;
  /** A user's unread notices with the same key are gathered into one. */
  gatherKey?: string;
  practiceId?: string;
  /** The notice is deleted with this announcement. */
  announcementId?: string;
  /** After this instant the notice is not pushed or shown as a banner. Defaults to a day. */
  expiresAt?: Date;
}

/** Returns the ids of the notices that need delivery, which excludes those gathered into another. */
async function insertNotices({ db, now }: Context, notice: NewNotice): Promise<string[]> {
  const isGathering = sql`notices.gathered_since > ${subMinutes(now, GATHER_WINDOW_MIN)}`;
  // The lock skips a recipient whose account is being deleted, instead of failing the transaction.
  const recipientIds = sql`array(
    select id from users where id = any(${notice.userIds}) order by id for key share)`;

  const { rows } = await sql<{ id: string; gathered_count: number }>`
    insert into notices (
      user_id, kind, title, body, path, actor_id, practice_id, announcement_id,
      gather_key, gathered_since, created_at, expires_at)
    select
      user_id, ${notice.kind}, ${notice.title}, ${notice.body}, ${notice.path},
      ${notice.actorId ?? null}, ${notice.practiceId ?? null}, ${notice.announcementId ?? null},
      ${notice.gatherKey ?? null}, ${now}, ${now},
      ${notice.expiresAt ?? addHours(now, DEFAULT_LIFETIME_HOURS)}
    from unnest(${recipientIds}) as user_id
    on conflict (user_id, gather_key) where not is_read do update set
      sequence = default,
      title = excluded.title,
      body = excluded.body,
      path = excluded.path,
      actor_id = excluded.actor_id,
      created_at = excluded.created_at,
      expires_at = excluded.expires_at,
      gathered_count = case when ${isGathering} then notices.gathered_count + 1 else 1 end,
      gathered_since =
        case when ${isGathering} then notices.gathered_since else excluded.gathered_since end
    returning id, gathered_count`.execute(db);
  return rows.filter((row) => row.gathered_count === 1).map((row) => row.id);
}

/** Call inside the transaction of the change that causes the notice. */
export async function queueNotice(transaction: Context, notice: NewNotice): Promise<void> {
  if (notice.userIds.length === 0) return;
  const noticeIds = await insertNotices(transaction, notice);
  for (let start = 0; start < noticeIds.length; start += DELIVERY_BATCH_SIZE) {
    await enqueueJob(
      transaction.db,
      deliverNoticesJob,
      { noticeIds: noticeIds.slice(start, start + DELIVERY_BATCH_SIZE), retryCount: 0 },
      { delaySec: notice.gatherKey ? GATHER_DELAY_SEC : 0 },
    );
  }
}
