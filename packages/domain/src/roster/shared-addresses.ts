/** An email address is one account, so only one of the rows that share it is imported. */
import type { Plan } from '../membership';
import { normalizeSearchText } from '../text';
import type { ResolvedRow, UnresolvedRow } from './entries';
import type { RosterProblem, RosterRow } from './roster';

/** An adult's row outranks a child's, because an adult's plan also covers the children. */
const PLAN_RANKS: Record<Plan, number> = { full: 3, trial: 2, youth: 1 };

function outranks(row: RosterRow, other: RosterRow): boolean {
  if (row.plan !== other.plan) return PLAN_RANKS[row.plan] > PLAN_RANKS[other.plan];
  return (row.renewsOn ?? '') > (other.renewsOn ?? '');
}

/** By email: the row with the highest plan, then with the latest renewal, then the first. */
export function pickRowPerAddress<Row extends RosterRow>(rows: Row[]): Map<string, Row> {
  const pickedRows = new Map<string, Row>();
  for (const row of rows) {
    const pickedRow = pickedRows.get(row.email);
    if (!pickedRow || outranks(row, pickedRow)) pickedRows.set(row.email, row);
  }
  return pickedRows;
}

function describeSharedAddress(row: ResolvedRow, pickedRow: ResolvedRow): string {
  if (normalizeSearchText(row.name) === normalizeSearchText(pickedRow.name)) {
    return `${row.name} is listed more than once. Line ${pickedRow.line} is used.`;
  }
  const fact = `${row.name} shares the address ${row.email} with ${pickedRow.name} (line ${pickedRow.line}).`;
  if (pickedRow.plan === 'youth') {
    return `${fact} The parent claims it and adds each child under Family, with consent.`;
  }
  return row.plan === 'youth'
    ? `${fact} ${pickedRow.name} adds ${row.name} under Family, with consent.`
    : `${fact} Each adult needs an address of their own. A parent adds a child under Family, with consent.`;
}

/** Splits resolved entries into the rows to import, one for each address, and those left out. */
export function partitionRows(results: (ResolvedRow | UnresolvedRow)[]): {
  rows: ResolvedRow[];
  problems: RosterProblem[];
} {
  const unresolvedRows = results.filter((result) => 'message' in result);
  const resolvedRows = results.filter((result) => 'email' in result);
  // The row that awaits an answer may be the parent's, so a child's must not be picked meanwhile.
  const awaitingEmails = new Set(unresolvedRows.map((row) => row.awaitingEmail));
  const pickedRows = pickRowPerAddress(
    resolvedRows.filter((row) => !awaitingEmails.has(row.email)),
  );

  const problems = unresolvedRows.map(({ line, message }) => ({ line, message }));
  for (const row of resolvedRows) {
    const pickedRow = pickedRows.get(row.email);
    if (pickedRow === row) continue;
    const message = pickedRow
      ? describeSharedAddress(row, pickedRow)
      : `${row.name} shares the address ${row.email} with a row that needs your answer.`;
    problems.push({ line: row.line, message });
  }
  return { rows: [...pickedRows.values()], problems };
}
