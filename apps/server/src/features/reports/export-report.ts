import type { Input } from '@runclub/contract';
import type { ExportedFile } from '@runclub/contract/exported-file';
import type { ReportTable } from '@runclub/contract/features/reports';
import { formatDurationWithHours } from '@runclub/domain/duration';
import { DISTANCE_LABELS, getFiveKEquivalent } from '@runclub/domain/paces';
import { getImprovementSec } from '@runclub/domain/records';
import type { DateRange } from '@runclub/domain/report-range';
import type { Context } from '../../context';
import { createCsvFile } from '../../csv';
import type { SerializedOutput } from '../../http/handler';
import { getAbsenceReport } from './get-absence-report';
import { getAttendanceReport } from './get-attendance-report';
import { getProgressReport } from './get-progress-report';
import { getRecordsReport } from './get-records-report';

type Exporter = (context: Context, range: DateRange) => Promise<ExportedFile>;

function parseReport<Report>(output: SerializedOutput<Report>): Report {
  return JSON.parse(output.json) as Report;
}

function getFileName(prefix: string, { from, to }: DateRange): string {
  return `${prefix}-${from}-to-${to}.csv`;
}

const EXPORTERS: Record<ReportTable, Exporter> = {
  async weeks(context, range) {
    const { weeks } = parseReport(await getAttendanceReport(context, range));
    return createCsvFile(
      getFileName('attendance-by-week', range),
      ['Week of', 'Check-ins', 'No-shows'],
      weeks.map((week) => [week.weekStart, week.attendedCount, week.noShowCount]),
    );
  },

  async athletes(context, range) {
    const { athletes } = parseReport(await getAttendanceReport(context, range));
    return createCsvFile(
      getFileName('attendance-by-athlete', range),
      ['Athlete', 'Check-ins', 'No-shows'],
      athletes.map((athlete) => [athlete.name, athlete.attendedCount, athlete.noShowCount]),
    );
  },

  async records(context, range) {
    const { records } = parseReport(await getRecordsReport(context, range));
    return createCsvFile(
      getFileName('personal-records', range),
      ['Athlete', 'Distance', 'Time', 'Date', 'Previous best'],
      records.map(({ name, distance, timeSec, date, previousBestSec }) => [
        name,
        DISTANCE_LABELS[distance],
        formatDurationWithHours(timeSec),
        date,
        previousBestSec === null ? null : formatDurationWithHours(previousBestSec),
      ]),
    );
  },

  async progress(context, range) {
    const { athletes } = parseReport(await getProgressReport(context, range));
    return createCsvFile(
      getFileName('progress', range),
      ['Athlete', 'Results', 'Earlier 5K equivalent', 'Latest 5K equivalent', 'Seconds faster'],
      athletes.map(({ name, resultCount, baseline, latest }) => [
        name,
        resultCount,
        baseline && formatDurationWithHours(getFiveKEquivalent(baseline)),
        formatDurationWithHours(getFiveKEquivalent(latest)),
        baseline && getImprovementSec(baseline, latest),
      ]),
    );
  },

  async away(context) {
    const { athletes } = parseReport(await getAbsenceReport(context));
    return createCsvFile(
      `away-${context.today}.csv`,
      ['Athlete', 'Last attended'],
      athletes.map((athlete) => [athlete.name, athlete.lastAttendedOn ?? 'Over a year ago']),
    );
  },
};

export function exportReport(
  context: Context,
  { table, ...range }: Input<'exportReport'>,
): Promise<ExportedFile> {
  return EXPORTERS[table](context, range);
}
