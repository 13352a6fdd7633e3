import type { Context } from '../../context';
import { queueNotice } from '../notices/queue-notice';
import { CONTENT_TABLES, getContentPath } from './content';
import type { LockedContent } from './store';

const AUTHOR_NOTICES = {
  underReview: { outcome: 'awaits review', body: 'It is hidden until a coach has looked at it.' },
  hidden: { outcome: 'was hidden', body: 'A coach found that it breaks the community rules.' },
  visible: { outcome: 'is visible again', body: 'A coach has reviewed it.' },
};

/** Tells the author of the change, without saying who reported or reviewed. */
export async function changeVisibility(
  transaction: Context,
  content: LockedContent,
  visibility: keyof typeof AUTHOR_NOTICES,
): Promise<void> {
  if (content.visibility === visibility) return;
  await transaction.db
    .updateTable(CONTENT_TABLES[content.type])
    .set({ visibility })
    .where('id', '=', content.id)
    .execute();

  const { outcome, body } = AUTHOR_NOTICES[visibility];
  await queueNotice(transaction, {
    kind: 'moderation',
    userIds: [content.authorId],
    title: `Your ${content.type} ${outcome}`,
    body,
    path: getContentPath(content.type, content.parentId),
  });
}
