import type { Generated, GeneratedAlways } from 'kysely';

export interface WaitlistTables {
  waitlist_entries: {
    practice_id: string;
    athlete_id: string;
    sequence: GeneratedAlways<number>;
    joined_by: string | null;
    is_notified: Generated<boolean>;
  };
}
