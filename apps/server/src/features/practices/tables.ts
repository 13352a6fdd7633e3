import type { CalendarDate, WallTime } from '@runclub/domain/calendar';
import type { Program } from '@runclub/domain/practice';
import type { Generated, GeneratedAlways } from 'kysely';

export interface PracticeTables {
  practices: {
    id: Generated<string>;
    series_id: string;
    title: string;
    description: string;
    program: Program;
    starts_at: Date;
    date: CalendarDate;
    time: WallTime;
    duration_min: number;
    location_text: string;
    capacity: number;
    workout_id: string | null;
    cancelled_at: Date | null;
    revision: Generated<number>;
    booked_count: GeneratedAlways<number>;
    attended_count: GeneratedAlways<number>;
  };
}
