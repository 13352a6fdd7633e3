import type { CalendarDate } from '@runclub/domain/calendar';
import type { Program } from '@runclub/domain/practice';
import type { WorkoutStep } from '@runclub/domain/workout';
import type { Generated, JSONColumnType } from 'kysely';

export interface WorkoutTables {
  workouts: {
    id: Generated<string>;
    title: string;
    week_start: CalendarDate;
    date: CalendarDate | null;
    steps: JSONColumnType<WorkoutStep[]>;
    default_program: Program | null;
    revision: Generated<number>;
    author_id: string | null;
  };
}
