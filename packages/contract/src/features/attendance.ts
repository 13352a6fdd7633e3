import { CHECK_IN_REFUSAL_CODES, type Coverage } from '@runclub/domain/attendance';
import type { BookingStatus } from '@runclub/domain/booking';
import type { Instant } from '@runclub/domain/calendar';
import type { PacedAthlete, PaceGroup } from '@runclub/domain/pace-groups';
import type { AthleteKind } from '@runclub/domain/practice';
import { boolean, object } from 'yup';
import { declareOutput, type FeatureContract, NO_OUTPUT } from '../define';
import { calendarDate, cursor, id, instant } from '../fields';
import type { PracticeSummary } from './practices';
import type { Workout } from './workouts';

/** An athlete as coaches see them. */
export interface ClubAthlete extends PacedAthlete {
  name: string;
  kind: AthleteKind;
  emergencyPhone: string | null;
  coverage: Coverage;
  /** Whether the athlete has attended no earlier practice. */
  isFirstTime: boolean;
  /** Whether any guardian has accepted the current text. Always true for an adult. */
  hasCurrentConsent: boolean;
  guardianNames: string[];
}

export interface RosterEntry extends ClubAthlete {
  status: Exclude<BookingStatus, 'cancelled'>;
  isWalkIn: boolean;
  /** Back from the run or, for a child, picked up. */
  isCheckedOut: boolean;
}

/** Everything that a coach needs to run one practice offline. */
export interface Roster {
  /** No change that this roster reflects was tapped after this instant. */
  asOf: Instant;
  practice: PracticeSummary;
  workout: Workout | null;
  /** Ordered by name. */
  entries: RosterEntry[];
  groups: PaceGroup[];
}

export interface ClubAthletePage {
  /** Ordered by name. */
  athletes: ClubAthlete[];
  /** True if `athletes` are only those that changed since the input's `cursor`. */
  isIncremental: boolean;
  /** Those who left the list since the input's `cursor`. Empty unless `isIncremental`. */
  removedIds: string[];
  cursor: string;
}

const ROSTER_OFFLINE_DAYS = 3;

/** `at` is the time of the tap. Of two marks for one athlete, the later tap wins. */
const markFields = { practiceId: id(), athleteId: id(), at: instant() };

export const attendanceContract = {
  roster: {
    access: 'coach',
    input: object({ practiceId: id() }),
    output: declareOutput<Roster>(),
    offlineDays: ROSTER_OFFLINE_DAYS,
  },
  /** The whole club by name, unclaimed members included, so that the app can search it offline. */
  listClubAthletes: {
    access: 'coach',
    input: object({ cursor: cursor(/^[\d-]{1,30}\.\d{1,15}$/) }),
    output: declareOutput<ClubAthletePage>(),
    offlineDays: ROSTER_OFFLINE_DAYS,
  },
  /** One page of the dates that precede `before`, newest first. */
  listPastPractices: {
    access: 'coach',
    input: object({ before: calendarDate() }),
    output: declareOutput<{ practices: (PracticeSummary & { attendedCount: number })[] }>(),
    offlineDays: ROSTER_OFFLINE_DAYS,
  },
  checkIn: {
    access: 'coach',
    input: object({ ...markFields, attended: boolean().required() }),
    output: NO_OUTPUT,
    refusals: CHECK_IN_REFUSAL_CODES,
  },
  checkOut: {
    access: 'coach',
    input: object({ ...markFields, checkedOut: boolean().required() }),
    output: NO_OUTPUT,
  },
} as const satisfies FeatureContract;
