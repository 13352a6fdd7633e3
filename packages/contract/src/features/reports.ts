import type { CalendarDate } from '@runclub/domain/calendar';
import type { DatedRaceTime } from '@runclub/domain/records';
import { object } from 'yup';
import { declareOutput, type FeatureContract } from '../define';
import type { ExportedFile } from '../exported-file';
import { calendarDate, choice } from '../fields';

export interface ReportedAthlete {
  athleteId: string;
  name: string;
}

export interface AttendanceCounts {
  attendedCount: number;
  noShowCount: number;
}

export interface WeekAttendance extends AttendanceCounts {
  weekStart: CalendarDate;
}

export interface AthleteAttendance extends ReportedAthlete, AttendanceCounts {
  /** False after an account deletion or a withdrawal of consent. */
  active: boolean;
}

export interface ReportedRecord extends ReportedAthlete, DatedRaceTime {
  /** Null for the athlete's first result at the distance. */
  previousBestSec: number | null;
}

export interface AthleteProgress extends ReportedAthlete {
  /** The number of results in the range. */
  resultCount: number;
  /** The last result before the range, else the first in it. Null if that would be `latest`. */
  baseline: DatedRaceTime | null;
  latest: DatedRaceTime;
}

export interface AbsentAthlete extends ReportedAthlete {
  /** Null if that was over a year ago. */
  lastAttendedOn: CalendarDate | null;
}

const REPORT_TABLES = ['weeks', 'athletes', 'records', 'progress', 'away'] as const;
export type ReportTable = (typeof REPORT_TABLES)[number];

const dateRange = object({ from: calendarDate(), to: calendarDate() });

export const reportsContract = {
  getAttendanceReport: {
    access: 'coach',
    input: dateRange,
    output: declareOutput<
      AttendanceCounts & { weeks: WeekAttendance[]; athletes: AthleteAttendance[] }
    >(),
  },
  getRecordsReport: {
    access: 'coach',
    input: dateRange,
    output: declareOutput<{ records: ReportedRecord[] }>(),
  },
  getProgressReport: {
    access: 'coach',
    input: dateRange,
    output: declareOutput<{ athletes: AthleteProgress[] }>(),
  },
  getAbsenceReport: {
    access: 'coach',
    input: object({}),
    output: declareOutput<{ athletes: AbsentAthlete[] }>(),
  },
  exportReport: {
    access: 'coach',
    input: dateRange.shape({ table: choice(REPORT_TABLES) }),
    output: declareOutput<ExportedFile>(),
  },
} as const satisfies FeatureContract;
