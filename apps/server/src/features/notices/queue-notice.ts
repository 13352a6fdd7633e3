import type { Context } from '../../context';

export interface NewNotice {
  kind:
    | 'practiceChange'
    | 'reminder'
    | 'chat'
    | 'comment'
    | 'announcement'
    | 'waitlist'
    | 'pickup'
    | 'moderation'
    | 'membership'
    | 'family';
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
}

/** Call inside the transaction of the change that causes the notice. */
export async function queueNotice(_transaction: Context, _notice: NewNotice): Promise<void> {}
