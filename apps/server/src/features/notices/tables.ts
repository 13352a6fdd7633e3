import type { NoticeKind } from '@runclub/domain/notice';
import type { Generated, GeneratedAlways } from 'kysely';

export interface NoticeTables {
  users: {
    notices_enabled: Generated<boolean>;
    muted_notice_kinds: Generated<NoticeKind[]>;
  };
  bookings: { reminded_for: Date | null };
  push_tokens: {
    token: string;
    session_id: string;
    id: Generated<string>;
  };
  announcements: {
    id: Generated<string>;
    sequence: GeneratedAlways<number>;
    author_id: string;
    practice_id: string | null;
    text: string;
    created_at: Date;
  };
  notices: {
    id: Generated<string>;
    sequence: GeneratedAlways<number>;
    user_id: string;
    kind: NoticeKind;
    title: string;
    body: string;
    path: string;
    actor_id: string | null;
    practice_id: string | null;
    announcement_id: string | null;
    gather_key: string | null;
    gathered_count: Generated<number>;
    gathered_since: Date;
    created_at: Date;
    expires_at: Date;
    is_read: Generated<boolean>;
  };
}
