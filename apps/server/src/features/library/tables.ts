import type { CalendarDate } from '@runclub/domain/calendar';
import type { Exercise, LibraryCategory } from '@runclub/domain/library';
import type { Zone } from '@runclub/domain/paces';
import type { Generated, GeneratedAlways, JSONColumnType } from 'kysely';

export interface LibraryTables {
  library_items: {
    id: Generated<string>;
    ordinal: GeneratedAlways<number>;
    category: LibraryCategory;
    title: string;
    body: string;
    exercises: JSONColumnType<Exercise[], string | undefined>;
    week_count: Generated<number>;
    is_archived: Generated<boolean>;
    is_starter: Generated<boolean>;
    revision: Generated<number>;
    author_id: string | null;
  };
  plan_sessions: {
    id: string;
    item_id: string;
    week_index: number;
    session_index: number;
    title: string;
    notes: string;
    zone: Zone | null;
    routine_id: string | null;
  };
  plan_progress: {
    athlete_id: string;
    item_id: string;
    started_on: CalendarDate;
  };
  done_sessions: {
    athlete_id: string;
    item_id: string;
    session_id: string;
  };
  videos: {
    id: Generated<string>;
    last_used_at: Date;
  };
}
