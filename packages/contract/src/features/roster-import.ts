import { PLANS } from '@runclub/domain/membership';
import type { RowOutcome } from '@runclub/domain/roster/changes';
import type { DateReadings } from '@runclub/domain/roster/dates';
import type { PlanQuestion, ResolvedRow } from '@runclub/domain/roster/entries';
import {
  type ColumnMapping,
  DATE_ORDERS,
  MAX_ROSTER_COLUMNS,
  MAX_ROSTER_ROWS,
  type RosterProblem,
} from '@runclub/domain/roster/roster';
import { array, boolean, object } from 'yup';
import { declareOutput, type FeatureContract } from '../define';
import { checkedString, choice, integer, text } from '../fields';
import { memberFields } from './members';

export interface PreviewRow extends ResolvedRow {
  outcome: RowOutcome;
}

export interface PreviewColumn {
  index: number;
  /** Empty if the file has no header. */
  title: string;
  example: string;
}

export interface RosterPreview {
  rows: PreviewRow[];
  /** The rows that are left out, including those that await an answer. */
  problems: RosterProblem[];
  /** The workbook's sheets that hold email addresses. A CSV file is one sheet. */
  sheetNames: string[];
  sheetName: string;
  columns: PreviewColumn[];
  mapping: ColumnMapping;
  /** Listed whether or not they have been answered. */
  planQuestions: PlanQuestion[];
  /** An ambiguous date, if no row shows the order of day and month. */
  dateQuestion: { text: string; readings: DateReadings } | null;
  /** The rows of people whose account was deleted. */
  erasedCount: number;
  /** The members for whom the import would make a payment due at once. */
  dueCount: number;
}

export interface ImportCounts {
  addedCount: number;
  changedCount: number;
  unchangedCount: number;
  /** The rows left out because the account was deleted. */
  erasedCount: number;
}

/** More distinct names than this mean that the wrong column was taken for the plan. */
export const MAX_PLAN_QUESTIONS = 50;

/** Fits a file of `MAX_ROSTER_BYTES` in base64. */
const MAX_BODY_BYTES = 15 * 1024 * 1024;

/** Null ignores the field, and undefined keeps the detected column. */
const columnIndex = integer(0, MAX_ROSTER_COLUMNS - 1)
  .nullable()
  .optional();

export const rosterImportContract = {
  previewRoster: {
    access: 'admin',
    input: object({
      fileName: text(255),
      base64: checkedString((value) => !/[^\w\s+/=-]/.test(value), 'Send the file as base64'),
      sheetName: text(255).optional(),
      mapping: object({
        email: columnIndex,
        name: columnIndex,
        firstName: columnIndex,
        lastName: columnIndex,
        plan: columnIndex,
        status: columnIndex,
        renewsOn: columnIndex,
      }).optional(),
      planAnswers: array(
        object({ planName: text(500), plan: choice([...PLANS, 'skip']) }).required(),
      ).max(MAX_PLAN_QUESTIONS),
      dateOrder: choice(DATE_ORDERS).optional(),
      includeErased: boolean(),
    }),
    output: declareOutput<RosterPreview>(),
    refusals: ['unreadableFile'],
    maxBodyBytes: MAX_BODY_BYTES,
  },
  importRoster: {
    access: 'admin',
    input: object({
      rows: array(object(memberFields).required())
        .required()
        .max(MAX_ROSTER_ROWS, 'Import at most 20,000 rows at a time'),
      includeErased: boolean(),
    }),
    output: declareOutput<ImportCounts>(),
    maxBodyBytes: MAX_BODY_BYTES,
  },
} as const satisfies FeatureContract;
