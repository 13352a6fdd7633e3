import type { CalendarDate, WallTime } from '@runclub/domain/calendar';
import { ZONES } from '@runclub/domain/paces';
import { type Program, PROGRAMS } from '@runclub/domain/practice';
import {
  MAX_STEP_COUNT,
  MAX_STEP_DISTANCE_M,
  MAX_STEP_DURATION_SEC,
  MAX_STEP_REPS,
  STEP_TYPES,
  type WorkoutStep,
} from '@runclub/domain/workout';
import { array, object } from 'yup';
import { declareOutput, type FeatureContract, NO_OUTPUT } from '../define';
import type { ExportedFile } from '../exported-file';
import { calendarDate, choice, id, integer, requestId, revision, singleLine } from '../fields';

export interface Workout {
  id: string;
  title: string;
  weekStart: CalendarDate;
  /** Null for a workout that can be run on any day of its week. */
  date: CalendarDate | null;
  steps: WorkoutStep[];
  /** That of all its practices or, without any, the coach's choice. Null means everyone. */
  program: Program | null;
}

export interface PlannedPractice {
  id: string;
  title: string;
  program: Program;
  date: CalendarDate;
  time: WallTime;
  workoutId: string | null;
}

export interface WeekPlan {
  workouts: Workout[];
  /** Cancelled practices are left out. */
  practices: PlannedPractice[];
  previousWeekWorkoutCount: number;
}

const MAX_ASSIGNED_PRACTICES = 100;

export const workoutStepSchema = object({
  type: choice(STEP_TYPES),
  reps: integer(1, MAX_STEP_REPS),
  distanceM: integer(1, MAX_STEP_DISTANCE_M).nullable(),
  durationSec: integer(1, MAX_STEP_DURATION_SEC).nullable(),
  zone: choice(ZONES),
})
  .required()
  .test('length', 'Give the step either a distance or a duration', ({ distanceM, durationSec }) => {
    const hasBoth = typeof distanceM === 'number' && typeof durationSec === 'number';
    const hasNeither = distanceM === null && durationSec === null;
    return !hasBoth && !hasNeither;
  });

export const workoutsContract = {
  /** Leaves out the workouts of a program in which none of the caller's athletes trains. */
  listWeekWorkouts: {
    access: 'train',
    input: object({ weekStart: calendarDate() }),
    output: declareOutput<{ workouts: Workout[] }>(),
    offlineDays: 28,
  },
  /** A FIT workout file with the athlete's pace targets. */
  exportWorkout: {
    access: 'train',
    input: object({ workoutId: id(), athleteId: id() }),
    output: declareOutput<ExportedFile>(),
  },
  getWeekPlan: {
    access: 'coach',
    input: object({ weekStart: calendarDate() }),
    output: declareOutput<WeekPlan>(),
  },
  getWorkout: {
    access: 'coach',
    input: object({ workoutId: id() }),
    output: declareOutput<Workout & { practiceIds: string[]; revision: number }>(),
  },
  /** Creates a workout, or replaces `workoutId`. A `date` overrides `weekStart`. */
  saveWorkout: {
    access: 'coach',
    input: object({
      workoutId: id().optional(),
      revision: revision(),
      requestId: requestId(),
      title: singleLine(80, 'Enter a title'),
      weekStart: calendarDate(),
      date: calendarDate().nullable(),
      steps: array(workoutStepSchema)
        .required()
        .min(1, 'Add at least one step')
        .max(MAX_STEP_COUNT),
      practiceIds: array(id()).required().max(MAX_ASSIGNED_PRACTICES),
      /** Applies only if `practiceIds` is empty. Null or absent means everyone. */
      program: choice(PROGRAMS).nullable().optional(),
    }),
    output: declareOutput<{ id: string }>(),
    refusals: ['editConflict'],
    isDeduplicated: true,
  },
  deleteWorkout: {
    access: 'coach',
    input: object({ workoutId: id() }),
    output: NO_OUTPUT,
  },
  assignWorkout: {
    access: 'coach',
    input: object({ practiceId: id(), workoutId: id().nullable() }),
    output: NO_OUTPUT,
  },
  /** Copies the workouts of the week before `weekStart`, except those that it already has. */
  copyPreviousWeek: {
    access: 'coach',
    input: object({ weekStart: calendarDate() }),
    output: declareOutput<{ copiedCount: number }>(),
  },
} as const satisfies FeatureContract;
