import type { Input } from '@runclub/contract';
import { MAX_PLAN_QUESTIONS, type RosterPreview } from '@runclub/contract/features/roster-import';
import { makesPaymentDue } from '@runclub/domain/roster/changes';
import { detectDateOrder, isAmbiguousDate } from '@runclub/domain/roster/dates';
import {
  getPlanKey,
  listPlanQuestions,
  type ResolvedRow,
  resolveEntry,
} from '@runclub/domain/roster/entries';
import { partitionRows } from '@runclub/domain/roster/shared-addresses';
import { iterateBatches, mapInBatches } from '../../batches';
import type { Context } from '../../context';
import { listPricedPlans } from '../billing/prices';
import { compareRows } from './compare-rows';
import { readRosterFile } from './read-roster-file';

type Comparison = Pick<RosterPreview, 'rows' | 'problems' | 'erasedCount' | 'dueCount'>;

async function compareWithRoster(
  context: Context,
  rows: ResolvedRow[],
  includeErased = false,
): Promise<Comparison> {
  const pricedPlans = await listPricedPlans(context.db);
  const comparison: Comparison = { rows: [], problems: [], erasedCount: 0, dueCount: 0 };

  for await (const batch of iterateBatches(rows)) {
    for (const { row, isErased, change } of await compareRows(context, batch)) {
      if (isErased) comparison.erasedCount += 1;
      if (isErased && !includeErased) {
        const message = `${row.name} deleted their account or was removed from the club.`;
        comparison.problems.push({ line: row.line, message });
        continue;
      }
      if (makesPaymentDue(change, pricedPlans, context.today)) comparison.dueCount += 1;
      const notes = [...change.termChanges, ...change.notes, ...row.notes];
      comparison.rows.push({ ...row, outcome: change.outcome, notes });
    }
  }
  return comparison;
}

/** Writes nothing. The app calls it again, with the same file, after each answer. */
export async function previewRoster(
  context: Context,
  input: Input<'previewRoster'>,
): Promise<RosterPreview> {
  const { sheetNames, sheetName, columns, mapping, entries } = await readRosterFile(input);

  const detectedOrder = detectDateOrder(entries.map((entry) => entry.dateReadings));
  const ambiguousEntry = entries.find((entry) => isAmbiguousDate(entry.dateReadings));
  const answers = {
    plans: new Map(input.planAnswers?.map(({ planName, plan }) => [getPlanKey(planName), plan])),
    dateOrder: input.dateOrder ?? detectedOrder,
  };
  const results = await mapInBatches(entries, (entry) => resolveEntry(entry, answers));
  const { rows, problems } = partitionRows(results);
  const comparison = await compareWithRoster(context, rows, input.includeErased);

  return {
    ...comparison,
    problems: [...problems, ...comparison.problems].sort((left, right) => left.line - right.line),
    sheetNames,
    sheetName,
    columns: columns.map(({ index, title, values }) => ({
      index,
      title,
      example: values[0] ?? '',
    })),
    mapping,
    planQuestions: listPlanQuestions(entries).slice(0, MAX_PLAN_QUESTIONS),
    dateQuestion:
      ambiguousEntry && !detectedOrder
        ? { text: ambiguousEntry.dateText, readings: ambiguousEntry.dateReadings }
        : null,
  };
}
