import type { CalendarDate } from '@runclub/domain/calendar';
import {
  type Exercise,
  isClipId,
  MAX_EXERCISE_COUNT,
  MAX_VIDEO_MEGABYTES,
  REP_UNITS,
  ROUTINE_CATEGORIES,
  type RoutineCategory,
} from '@runclub/domain/library';
import { ZONES } from '@runclub/domain/paces';
import {
  MAX_PLAN_WEEKS,
  MAX_WEEK_SESSIONS,
  type NextSession,
  type PlanWeek,
} from '@runclub/domain/training-plan';
import { array, boolean, object } from 'yup';
import { declareOutput, type FeatureContract, NO_OUTPUT } from '../define';
import {
  checkedString,
  choice,
  id,
  integer,
  requestId,
  revision,
  singleLine,
  text,
} from '../fields';

export interface LibraryItem {
  id: string;
  title: string;
  body: string;
  isArchived: boolean;
  revision: number;
}

export interface Routine extends LibraryItem {
  category: RoutineCategory;
  exercises: Exercise[];
}

export interface TrainingPlan extends LibraryItem {
  weeks: PlanWeek[];
}

export interface Library {
  routines: Routine[];
  plans: TrainingPlan[];
  hasStarterSet: boolean;
}

export interface PlanProgress {
  athleteId: string;
  itemId: string;
  planTitle: string;
  startedOn: CalendarDate;
  doneSessionIds: string[];
  sessionCount: number;
  /** Null once the plan is finished. */
  nextSession: NextSession | null;
}

/** Takes an MP4 from a coach, as the multipart field `file`, and answers an `UploadedVideo`. */
export const VIDEOS_PATH = '/media/videos';

export interface UploadedVideo {
  videoId: string;
}

export const VIDEO_TOO_LARGE_MESSAGE = `This video is over ${MAX_VIDEO_MEGABYTES} MB. Trim it, or export it at a lower quality.`;

const idSchema = id();
const videoId = checkedString(
  (value) => isClipId(value) || idSchema.isValidSync(value),
  'This is not a valid video id',
);

export const exerciseSchema = object({
  name: singleLine(80, 'Enter the exercise’s name'),
  sets: integer(1, 20),
  reps: integer(1, 600),
  repUnit: choice(REP_UNITS),
  isPerSide: boolean().required(),
  notes: text(300),
  videoId: videoId.nullable(),
}).required();

export const planSessionSchema = object({
  /** Keeps people's progress on an existing session. A new session has none. */
  id: id().optional(),
  title: singleLine(80, 'Enter a title'),
  notes: text(300),
  zone: choice(ZONES).nullable(),
  routineId: id().nullable(),
}).required();

/** Without `itemId`, saving creates an item. */
const itemFields = {
  itemId: id().optional(),
  revision: revision(),
  requestId: requestId(),
  title: singleLine(80, 'Enter a title'),
  body: text(2000),
};

const athletePlan = object({ itemId: id(), athleteId: id() });

export const libraryContract = {
  /** Members get an archived item only while a plan that they can open needs it. */
  listLibrary: {
    access: 'train',
    input: object({}),
    output: declareOutput<Library>(),
    offlineDays: 90,
  },
  /** A signed path that streams the video for at least an hour. */
  getVideoPath: {
    access: 'train',
    input: object({ videoId }),
    output: declareOutput<{ path: string }>(),
  },
  listPlanProgress: {
    access: 'train',
    input: object({}),
    output: declareOutput<{ progress: PlanProgress[] }>(),
    offlineDays: 90,
  },
  startPlan: { access: 'train', input: athletePlan, output: NO_OUTPUT },
  /** Deletes the athlete's progress in the plan. */
  leavePlan: { access: 'train', input: athletePlan, output: NO_OUTPUT },
  markPlanSession: {
    access: 'train',
    input: object({ sessionId: id(), athleteId: id(), isDone: boolean().required() }),
    output: NO_OUTPUT,
    refusals: ['planNotStarted'],
  },
  saveRoutine: {
    access: 'coach',
    input: object({
      ...itemFields,
      category: choice(ROUTINE_CATEGORIES),
      exercises: array(exerciseSchema)
        .required()
        .min(1, 'Add at least one exercise')
        .max(MAX_EXERCISE_COUNT),
    }),
    output: declareOutput<{ id: string }>(),
    refusals: ['editConflict'],
    isDeduplicated: true,
  },
  saveTrainingPlan: {
    access: 'coach',
    input: object({
      ...itemFields,
      weeks: array(
        object({ sessions: array(planSessionSchema).required().max(MAX_WEEK_SESSIONS) }).required(),
      )
        .required()
        .max(MAX_PLAN_WEEKS),
    }),
    output: declareOutput<{ id: string }>(),
    // The largest plan, written in four-byte characters.
    maxBodyBytes: 512 * 1024,
    refusals: ['editConflict'],
    isDeduplicated: true,
  },
  archiveLibraryItem: {
    access: 'coach',
    input: object({ itemId: id(), isArchived: boolean().required() }),
    output: NO_OUTPUT,
  },
  addStarterSet: { access: 'coach', input: object({}), output: NO_OUTPUT },
} as const satisfies FeatureContract;
