import type { CalendarDate } from '../calendar';
import type { Plan } from '../membership';

export const MAX_ROSTER_ROWS = 20_000;
export const MAX_ROSTER_BYTES = 10 * 1024 * 1024;
export const MAX_ROSTER_COLUMNS = 500;
export const MAX_MEMBER_NAME_LENGTH = 100;

export const FILE_TOO_LARGE_MESSAGE =
  'This file is over 10 MB. Delete the columns you don’t need, or split it.';

/** A row of a file that has content. */
export interface SheetRecord {
  /** The line of a CSV file on which the record starts, or the row number in a workbook. */
  line: number;
  cells: string[];
}

export type RosterField =
  'email' | 'name' | 'firstName' | 'lastName' | 'plan' | 'status' | 'renewsOn';

/** The index of the column that holds each field. */
export type ColumnMapping = Record<RosterField, number | null>;

export const DATE_ORDERS = ['monthFirst', 'dayFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export interface RosterRow {
  email: string;
  name: string;
  plan: Plan;
  renewsOn?: CalendarDate | null;
}

/** A row that is left out, and why. */
export interface RosterProblem {
  line: number;
  message: string;
}
