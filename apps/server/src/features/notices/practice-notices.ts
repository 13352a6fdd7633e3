import type { NoticeKind, NoticeText } from '@runclub/domain/notice';
import { getEnd, type NoticePractice } from '@runclub/domain/practice-notices';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { matchAny } from '../../db/expressions';
import { COVERING_MEMBER_IDS } from '../bookings/candidates';
import type { BookingKey } from '../bookings/store';
import { type NewNotice, queueNotice } from './queue-notice';

/** A row for each adult, and for each guardian of each child. */
function listRecipients(
  db: Database,
  athleteIds: string[],
): Promise<{ athleteId: string; userId: string }[]> {
  return db
    .selectFrom('athletes')
    .select([
      'id as athleteId',
      sql<string>`unnest(array_remove(${COVERING_MEMBER_IDS}, null))`.as('userId'),
    ])
    .where('id', '=', matchAny(athleteIds))
    .execute();
}

function linkToPractice(practiceId: string): Pick<NewNotice, 'path' | 'practiceId'> {
  return { practiceId, path: `/practices/${practiceId}` };
}

/** Tells the adults among `athleteIds`, and every guardian of the children. */
export async function queuePracticeNotice(
  transaction: Context,
  { practiceId, athleteIds }: { practiceId: string; athleteIds: string[] },
  notice: Omit<NewNotice, 'userIds' | 'path' | 'practiceId'>,
): Promise<void> {
  if (athleteIds.length === 0) return;
  const recipients = await listRecipients(transaction.db, athleteIds);
  const userIds = recipients.map(({ userId }) => userId);
  await queueNotice(transaction, { ...notice, ...linkToPractice(practiceId), userIds });
}

interface SeriesNotice<Practice> {
  kind: NoticeKind;
  practices: Practice[];
  /** The athletes to tell, for each practice. */
  audience: BookingKey[];
  /** Receives a user's earliest affected practice, and the number of their later ones. */
  describe: (first: Practice, laterCount: number) => NoticeText;
}

/** Sends each user one notice, however many of the practices concern their family. */
export async function queueSeriesNotice<Practice extends NoticePractice>(
  transaction: Context,
  { kind, practices, audience, describe }: SeriesNotice<Practice>,
): Promise<void> {
  const recipients = await listRecipients(
    transaction.db,
    audience.map(({ athleteId }) => athleteId),
  );

  const impacts = new Map<string, { first: Practice; laterCount: number }>();
  for (const practice of practices.toSorted((a, b) => a.date.localeCompare(b.date))) {
    const athleteIds = new Set(
      audience.filter((key) => key.practiceId === practice.id).map((key) => key.athleteId),
    );
    const affected = recipients.filter(({ athleteId }) => athleteIds.has(athleteId));
    for (const userId of new Set(affected.map((recipient) => recipient.userId))) {
      const impact = impacts.get(userId);
      if (impact) impact.laterCount += 1;
      else impacts.set(userId, { first: practice, laterCount: 0 });
    }
  }

  // Users with the same text share one insert.
  const notices = new Map<string, NewNotice>();
  for (const [userId, { first, laterCount }] of impacts) {
    const key = `${first.id}:${laterCount}`;
    const notice: NewNotice = notices.get(key) ?? {
      ...describe(first, laterCount),
      ...linkToPractice(first.id),
      kind,
      userIds: [],
      expiresAt: getEnd(first),
    };
    notice.userIds.push(userId);
    notices.set(key, notice);
  }
  for (const notice of notices.values()) await queueNotice(transaction, notice);
}
