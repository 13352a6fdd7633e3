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

const HTML_MARKUP = /<\/\w+>|<br|&#?\w+;/;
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

export interface UnresolvedRow extends RosterProblem {
  /** The row's address, if all that it lacks is an answer from the admin. */
  awaitingEmail?: string;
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

/** Null for a record that describes nobody, such as a row that holds only its number. */
export function parseEntry(
  { line, cells }: SheetRecord,
  mapping: ColumnMapping,
): RosterEntry | null {
  function readField(field: RosterField): string {
    const index = mapping[field];
    return index === null ? '' : cleanCell(cells[index]);
  }
  const emailText = readField('email');
  const name = joinName(readField('firstName'), readField('name'), readField('lastName'));
  if (emailText === '' && name === '' && !cells.some((cell) => cell.includes('@'))) return null;

  const dateText = readField('renewsOn').replace(NO_RENEWAL, '');
  return {
    line,
    emailText,
    email: parseEmailCell(emailText),
    name,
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
  if (HTML_MARKUP.test(name)) return `The name “${name}” contains web page codes. Retype it.`;
  return null;
}

function checkStatus({ name, statusText }: RosterEntry): string | null {
  if (parseStatusCell(statusText) !== 'inactive') return null;
  return `${name} is not a current member: the status is “${statusText}”.`;
}

function checkDate({ name, dateText, dateReadings }: RosterEntry): string | null {
  if (dateText === '' || dateReadings.monthFirst || dateReadings.dayFirst) return null;
  return `${name}: “${dateText}” is not a date. Write it like 15 Mar 2027.`;
}

export function resolveEntry(
  entry: RosterEntry,
  { plans, dateOrder }: RosterAnswers,
): ResolvedRow | UnresolvedRow {
  const { line, email, name, planName, statusText, dateText, dateReadings } = entry;
  if (!email) return { line, message: describeInvalidEmail(entry) };

  const fault = checkName(entry) ?? checkStatus(entry) ?? checkDate(entry);
  if (fault) return { line, message: fault };

  const plan = parsePlanCell(planName) ?? plans.get(getPlanKey(planName));
  if (plan === 'skip') {
    const skippedRows = planName === '' ? 'rows without a plan' : `“${planName}”`;
    return { line, message: `${name}: you chose to leave out ${skippedRows}.` };
  }
  if (!plan) {
    const question = planName === '' ? 'a plan' : `which plan “${planName}” means`;
    return { line, message: `${name}: choose ${question}.`, awaitingEmail: email };
  }
  if (!dateOrder && isAmbiguousDate(dateReadings)) {
    const message = `${name}: choose whether the date “${dateText}” has the month or the day first.`;
    return { line, message, awaitingEmail: email };
  }

  const renewsOn =
    (dateOrder && dateReadings[dateOrder]) ?? dateReadings.monthFirst ?? dateReadings.dayFirst;
  const isStatusUnknown = parseStatusCell(statusText) === 'unknown';
  const notes = isStatusUnknown ? [`The status “${statusText}” is not imported`] : [];
  return { line, email, name, plan, renewsOn, notes };
}
