import type { BookingStatus } from '@runclub/domain/booking';
import type { CalendarDate, Instant, WallTime } from '@runclub/domain/calendar';
import { MAX_SERIES_WEEKS, type Program, PROGRAMS } from '@runclub/domain/practice';
import type { RefusalReason } from '@runclub/domain/refusal-reason';
import { object } from 'yup';
import { declareOutput, type FeatureContract, NO_OUTPUT } from '../define';
import {
  calendarDate,
  choice,
  id,
  integer,
  requestId,
  revision,
  singleLine,
  text,
  wallTime,
} from '../fields';
import type { Workout } from './workouts';

export interface PracticeSummary {
  id: string;
  title: string;
  program: Program;
  startsAt: Instant;
  date: CalendarDate;
  time: WallTime;
  durationMin: number;
  locationText: string;
  capacity: number;
  spotsLeft: number;
  cancelled: boolean;
}

export interface ScheduledPractice extends PracticeSummary {
  /** The caller's own athletes who hold a spot. */
  bookedAthleteIds: string[];
  /** Whether any of the caller's athletes is on the waitlist. */
  isWaitlisted: boolean;
}

/** What the caller can do at one practice for one of their athletes. */
export interface BookingOption {
  athleteId: string;
  name: string;
  status: BookingStatus | null;
  action: 'book' | 'cancel';
  /** Why `action` would be refused now. */
  refusal: RefusalReason | null;
  /** Counts from 1. Null unless the athlete is on the waitlist. */
  waitlistPosition: number | null;
  /** Whether a booking would be the first of a trial week. */
  startsTrial: boolean;
  /** Whether the schedule has other practices of the series that the athlete has not booked. */
  canBookSeries: boolean;
}

export interface PracticeDetail extends PracticeSummary {
  description: string;
  revision: number;
  /** Whether later practices of the same weekly series exist. */
  hasFollowing: boolean;
  waitlistCount: number;
  workout: Workout | null;
  options: BookingOption[];
}

const SERIES_SCOPES = ['one', 'following'] as const;
export type SeriesScope = (typeof SERIES_SCOPES)[number];

const practiceFields = {
  title: singleLine(80, 'Enter a title'),
  description: text(2000).optional(),
  program: choice(PROGRAMS),
  date: calendarDate(),
  time: wallTime(),
  durationMin: integer(1, 1440),
  locationText: singleLine(160, 'Enter a place'),
  capacity: integer(1, 5000),
};

const practiceTarget = { practiceId: id(), scope: choice(SERIES_SCOPES).optional() };

export const practicesContract = {
  schedule: {
    access: 'account',
    input: object({}),
    output: declareOutput<{ practices: ScheduledPractice[] }>(),
    offlineDays: 28,
  },
  /** The practices after the schedule's last date, which only coaches can see listed. */
  listLaterPractices: {
    access: 'coach',
    input: object({}),
    output: declareOutput<{ practices: PracticeSummary[] }>(),
  },
  getPractice: {
    access: 'account',
    input: object({ practiceId: id() }),
    output: declareOutput<PracticeDetail>(),
    offlineDays: 28,
  },
  createPractice: {
    access: 'coach',
    input: object({
      ...practiceFields,
      weeks: integer(1, MAX_SERIES_WEEKS).optional(),
      requestId: requestId(),
    }),
    output: declareOutput<{ practices: { id: string; startsAt: Instant }[] }>(),
    isDeduplicated: true,
  },
  updatePractice: {
    access: 'coach',
    input: object({
      ...practiceTarget,
      ...practiceFields,
      revision: revision(),
      requestId: requestId(),
    }),
    output: NO_OUTPUT,
    refusals: ['practiceCancelled', 'editConflict'],
    isDeduplicated: true,
  },
  cancelPractice: {
    access: 'coach',
    input: object(practiceTarget),
    output: NO_OUTPUT,
  },
} as const satisfies FeatureContract;
