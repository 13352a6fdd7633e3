import type { CalendarDate } from '@runclub/domain/calendar';
import { DISTANCES, type RaceTime } from '@runclub/domain/paces';
import { checkPaceTime, checkResult } from '@runclub/domain/race-time';
import type { DatedRaceTime, ResultSource } from '@runclub/domain/records';
import { array, boolean, number, object, type TestFunction } from 'yup';
import { declareOutput, type FeatureContract, NO_OUTPUT } from '../define';
import { calendarDate, choice, id, pageCursor } from '../fields';
import type { Athlete } from './accounts';

export interface RaceResult extends DatedRaceTime {
  id: string;
  source: ResultSource;
  /** The unrounded 5K equivalent. */
  fiveKSec: number;
}

export interface AttendedPractice {
  id: string;
  title: string;
  date: CalendarDate;
  locationText: string;
}

export interface AthleteHistory {
  athlete: Athlete;
  /** The lowest result at each distance. */
  records: RaceResult[];
  /** Every result, oldest first. */
  progress: RaceResult[];
  attendedCount: number;
  /** The latest few attended practices, newest first. */
  recentPractices: AttendedPractice[];
}

export interface TimeTrialResult extends DatedRaceTime {
  athleteId: string;
  /** Whether the time beat all of the athlete's earlier ones at the distance. */
  isNewRecord: boolean;
}

export const TIME_FORMAT_MESSAGE = 'Enter a time, like 25:00 or 1:45:00';

const timeSec = number()
  .typeError(TIME_FORMAT_MESSAGE)
  .required(TIME_FORMAT_MESSAGE)
  .integer(TIME_FORMAT_MESSAGE)
  .positive(TIME_FORMAT_MESSAGE);
const distance = choice(DISTANCES);

type TimeFields = RaceTime & { updatePaces?: boolean; allowEquivalent?: boolean };

/** The limits of a time depend on the fields beside it. */
function createLimitTest(check: (fields: TimeFields) => string | null): TestFunction<number> {
  return (value, context) => {
    const message = value > 0 ? check(context.parent as TimeFields) : null;
    return message === null || context.createError({ message });
  };
}

const paceTimeSec = timeSec.test(
  createLimitTest((fields) =>
    fields.allowEquivalent ? checkResult({ ...fields, updatePaces: true }) : checkPaceTime(fields),
  ),
);

const resultFields = {
  distance,
  timeSec: timeSec.test(createLimitTest(checkResult)),
  date: calendarDate(),
  updatePaces: boolean(),
};

export const resultsContract = {
  setRaceTime: {
    access: 'account',
    input: object({
      athleteId: id(),
      distance,
      timeSec: paceTimeSec,
      /** The date of the race. Null marks an estimate, which is not recorded as a result. */
      date: calendarDate().nullable(),
      /** Lets a mile under eight minutes set paces through its 5K equivalent. */
      allowEquivalent: boolean(),
    }),
    output: declareOutput<{ isNewRecord: boolean }>(),
    refusals: ['athleteInactive'],
  },
  addResult: {
    access: 'account',
    input: object({ athleteId: id(), ...resultFields }),
    output: declareOutput<{ id: string; isNewRecord: boolean }>(),
    refusals: ['athleteInactive'],
  },
  updateResult: {
    access: 'account',
    input: object({ id: id(), ...resultFields }),
    output: NO_OUTPUT,
  },
  deleteResult: {
    access: 'account',
    input: object({ id: id() }),
    output: NO_OUTPUT,
  },
  athleteHistory: {
    access: 'account',
    input: object({ athleteId: id() }),
    output: declareOutput<AthleteHistory>(),
  },
  listAttendedPractices: {
    access: 'account',
    input: object({ athleteId: id(), cursor: pageCursor() }),
    output: declareOutput<{ practices: AttendedPractice[]; nextCursor: string | null }>(),
  },
  getTimeTrial: {
    access: 'coach',
    input: object({ practiceId: id() }),
    output: declareOutput<{ results: TimeTrialResult[] }>(),
    offlineDays: 28,
  },
  /** Changes only the athletes in `entries`, so that two coaches can share a roster. */
  saveTimeTrial: {
    access: 'coach',
    input: object({
      practiceId: id(),
      distance,
      /** A null time removes the athlete's result. */
      entries: array(object({ athleteId: id(), timeSec: timeSec.nullable() }).required())
        .required()
        .max(1000),
      updatePaces: boolean(),
    }),
    output: NO_OUTPUT,
    refusals: ['practiceInFuture'],
  },
} as const satisfies FeatureContract;
