import type { CalendarDate } from '@runclub/domain/calendar';
import type { WorkoutStep } from '@runclub/domain/workout';
import { object } from 'yup';
import { declareOutput, type FeatureContract } from '../define';
import { calendarDate } from '../fields';

export interface Workout {
  id: string;
  title: string;
  weekStart: CalendarDate;
  /** Null for a workout that can be run on any day of its week. */
  date: CalendarDate | null;
  steps: WorkoutStep[];
}

export const workoutsContract = {
  listWeekWorkouts: {
    access: 'train',
    input: object({ weekStart: calendarDate() }),
    output: declareOutput<{ workouts: Workout[] }>(),
    offlineDays: 28,
  },
} as const satisfies FeatureContract;
