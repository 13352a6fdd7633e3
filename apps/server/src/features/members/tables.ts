import type { CalendarDate } from '@runclub/domain/calendar';
import type { Generated, GeneratedAlways } from 'kysely';

export interface MemberTables {
  admin_log: {
    id: GeneratedAlways<number>;
    actor_id: string | null;
    is_automatic: boolean;
    member_id: string | null;
    description: string;
    created_at: Date;
  };
  members: {
    /** The club date of the latest invitation mail. */
    invited_on: CalendarDate | null;
    sort_key: GeneratedAlways<string>;
  };
  club: {
    is_setup_dismissed: Generated<boolean>;
  };
}
