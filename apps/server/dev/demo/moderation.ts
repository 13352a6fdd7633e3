import type { Visibility } from '@runclub/domain/content';
import { subMinutes } from 'date-fns/subMinutes';
import type { Context } from '../../src/context';
import { getAuthorId } from './authors';
import type { DemoPeople } from './people';

async function insertReports(
  { db, now }: Context,
  people: DemoPeople,
  target: { post_id: string } | { comment_id: string },
  reasons: string[],
): Promise<void> {
  const reports = reasons.map((reason, index) => ({
    ...target,
    reporter_id: getAuthorId(people, index),
    reason,
    created_at: now,
  }));
  await db.insertInto('content_reports').values(reports).execute();
}

function insertAdvertisement(
  { db, now }: Context,
  authorId: string,
  { text, visibility }: { text: string; visibility: Visibility },
): Promise<{ post_id: string }> {
  return db
    .insertInto('posts')
    .values({ author_id: authorId, text, visibility, created_at: subMinutes(now, 95) })
    .returning('id as post_id')
    .executeTakeFirstOrThrow();
}

/** An auto-hidden post and a reported comment in the queue, and a hidden post with a suspension. */
export async function seedModeration(context: Context, people: DemoPeople): Promise<void> {
  const { db, now } = context;
  const post = await insertAdvertisement(context, getAuthorId(people, 18), {
    text: 'Take two minutes off your 5K with my miracle beet powder! Club discount today only, message me to order.',
    visibility: 'underReview',
  });
  await insertReports(context, people, post, ['Spam', 'Spam', 'Spam: third time this month']);

  const comment = await db
    .insertInto('comments')
    .values({
      post_id: db.selectFrom('posts').select('id').orderBy('sequence').limit(1),
      author_id: getAuthorId(people, 16),
      text: 'Can we use this to tell the slow group to stay out of lane one?',
      created_at: subMinutes(now, 310),
    })
    .returning('id as comment_id')
    .executeTakeFirstOrThrow();
  await insertReports(context, people, comment, ['Harassment: this puts beginners off']);

  const suspendedId = getAuthorId(people, 20);
  await insertAdvertisement(context, suspendedId, {
    text: 'Selling six marathon bibs at double the price. Cash only.',
    visibility: 'hidden',
  });
  await db
    .updateTable('users')
    .set({ suspension_reason: 'Kept reselling race bibs on the Wall after a warning' })
    .where('id', '=', suspendedId)
    .execute();
}
