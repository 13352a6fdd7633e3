import type { ContentType, Visibility } from '@runclub/domain/content';
import type { Generated, GeneratedAlways } from 'kysely';

/** The columns that `posts`, `comments` and `messages` share. */
export interface ContentColumns {
  id: Generated<string>;
  sequence: GeneratedAlways<number>;
  author_id: string;
  text: string;
  visibility: Generated<Visibility>;
  created_at: Date;
}

export interface ModerationTables {
  blocks: {
    blocker_id: string;
    blocked_id: string;
  };
  content_reports: {
    id: GeneratedAlways<number>;
    post_id: string | null;
    comment_id: string | null;
    message_id: string | null;
    target_id: GeneratedAlways<string>;
    reporter_id: string;
    reason: string;
    status: Generated<'open' | 'actioned' | 'dismissed'>;
    created_at: Date;
  };
  /** A read-only view of all three content tables. */
  contents: Omit<ContentColumns, 'sequence'> & {
    type: ContentType;
    parent_id: string;
  };
}
