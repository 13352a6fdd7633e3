/** Turns one record of a sheet into a roster row, or into the reason for leaving it out. */
import type { CalendarDate } from '../calendar';
import type { Plan } from '../membership';
import { normalizeSearchText } from '../text';
import { cleanCell, parseEmailCell, parsePlanCell, parseStatusCell } from './cells';
import { type DateReadings, isAmbiguousDate, parseDateReadings } from './dates';
import {
  type ColumnMapping,
  type DateOrder,
  MAX_MEMBER_NAME_LENGTH,
  type RosterField,
  type RosterProblem,
  type RosterRow,
  type SheetRecord,
} from './roster';

const NO_RENEWAL = /^(never|none|lifetime|na)$/i;

/** A record's fields, before the admin's answers are applied. */
export interface RosterEntry {
  line: number;
  emailText: string;
  /** Null if `emailText` is not an email address. */
  email: string | null;
  name: string;
  planName: string;
  statusText: string;
  dateText: string;
  dateReadings: DateReadings;
}

/** What an unknown plan name means. `skip` leaves its rows out. */
export type PlanAnswer = Plan | 'skip';

export interface RosterAnswers {
  /** By `getPlanKey` of the plan name. */
  plans: Map<string, PlanAnswer>;
  dateOrder: DateOrder | null;
}

export interface ResolvedRow extends RosterRow {
  line: number;
  renewsOn: CalendarDate | null;
  notes: string[];
}

export interface PlanQuestion {
  /** Empty for the rows that have no plan. */
  planName: string;
  rowCount: number;
}

/** A column titled `Name` can hold the whole name, or the part that its neighbor lacks. */
function joinName(firstName: string, name: string, lastName: string): string {
  if (firstName && lastName) return `${firstName} ${lastName}`;
  if (!name.includes(firstName)) return `${firstName} ${name}`.trim();
  if (!name.includes(lastName)) return `${name} ${lastName}`.trim();
  return name;
}

export function parseEntry({ line, cells }: SheetRecord, mapping: ColumnMapping): RosterEntry {
  function readField(field: RosterField): string {
    const index = mapping[field];
    return index === null ? '' : cleanCell(cells[index]);
  }
  const emailText = readField('email');
  const dateText = readField('renewsOn').replace(NO_RENEWAL, '');
  return {
    line,
    emailText,
    email: parseEmailCell(emailText),
    name: joinName(readField('firstName'), readField('name'), readField('lastName')),
    planName: readField('plan'),
    statusText: readField('status'),
    dateText,
    dateReadings: parseDateReadings(dateText),
  };
}

/** Spellings of a plan name that differ only in case or accents are asked about once. */
export function getPlanKey(planName: string): string {
  return normalizeSearchText(planName);
}

/** The unknown plan names, in file order, of the entries that an answer could let in. */
export function listPlanQuestions(entries: RosterEntry[]): PlanQuestion[] {
  const rowCounts = new Map<string, number>();
  for (const { email, planName, statusText } of entries) {
    if (!email || parseStatusCell(statusText) === 'inactive') continue;
    rowCounts.set(planName, (rowCounts.get(planName) ?? 0) + 1);
  }
  const questions = new Map<string, PlanQuestion>();
  for (const [planName, rowCount] of rowCounts) {
    if (parsePlanCell(planName)) continue;
    const question = questions.get(getPlanKey(planName));
    if (question) question.rowCount += rowCount;
    else questions.set(getPlanKey(planName), { planName, rowCount });
  }
  return [...questions.values()];
}

function describeInvalidEmail({ name, emailText }: RosterEntry): string {
  if (emailText === '') return `${name || 'This row'} has no email address.`;
  const hasSeveralAddresses = emailText.split(/[\s,;/]+/).filter(parseEmailCell).length > 1;
  const reason = hasSeveralAddresses
    ? `“${emailText}” is more than one email address. Keep one.`
    : `“${emailText}” is not an email address.`;
  return name ? `${name}: ${reason}` : reason;
}

function checkName({ name, emailText }: RosterEntry): string | null {
  if (name === '') return `${emailText} has no name.`;
  if (name.length > MAX_MEMBER_NAME_LENGTH) {
    return `The name for ${emailText} is longer than ${MAX_MEMBER_NAME_LENGTH} characters.`;
  }
  // U+FFFD marks a letter that an earlier program failed to decode.
  if (name.includes('\ufffd')) return `The name for ${emailText} has a damaged letter. Retype it.`;
  return null;
}

function checkStatus({ name, statusText }: RosterEntry): string | null {
  if (parseStatusCell(statusText) !== 'inactive') return null;
  return `${name} is not a current member: the status is “${statusText}”.`;
}

function checkDate(entry: RosterEntry, dateOrder: DateOrder | null): string | null {
  const { name, dateText, dateReadings } = entry;
  if (dateText !== '' && !dateReadings.monthFirst && !dateReadings.dayFirst) {
    return `${name}: “${dateText}” is not a date. Write it like 15 Mar 2027.`;
  }
  if (!dateOrder && isAmbiguousDate(dateReadings)) {
    return `${name}: choose whether the date “${dateText}” has the month or the day first.`;
  }
  return null;
}

function describeMissingPlan({ name, planName }: RosterEntry, isSkipped: boolean): string {
  if (planName === '') return `${name} has no plan.${isSkipped ? '' : ' Choose one.'}`;
  return isSkipped
    ? `${name} is on “${planName}”, which you chose to leave out.`
    : `${name}: choose which plan “${planName}” means.`;
}

export function resolveEntry(
  entry: RosterEntry,
  { plans, dateOrder }: RosterAnswers,
): ResolvedRow | RosterProblem {
  const { line, email, name, planName, statusText, dateReadings } = entry;
  if (!email) return { line, message: describeInvalidEmail(entry) };

  const entryProblem = checkName(entry) ?? checkStatus(entry);
  if (entryProblem) return { line, message: entryProblem };

  const plan = parsePlanCell(planName) ?? plans.get(getPlanKey(planName));
  if (!plan || plan === 'skip') {
    return { line, message: describeMissingPlan(entry, plan === 'skip') };
  }

  const dateProblem = checkDate(entry, dateOrder);
  if (dateProblem) return { line, message: dateProblem };

  const renewsOn =
    (dateOrder && dateReadings[dateOrder]) ?? dateReadings.monthFirst ?? dateReadings.dayFirst;
  const isStatusUnknown = parseStatusCell(statusText) === 'unknown';
  const notes = isStatusUnknown ? [`The status “${statusText}” is not imported`] : [];
  return { line, email, name, plan, renewsOn, notes };
}
