import type { ReportedRecord } from '@runclub/contract/features/reports';
import { formatShortDate } from '@runclub/domain/date-format';
import { formatDuration } from '@runclub/domain/duration';
import { DISTANCE_LABELS } from '@runclub/domain/paces';
import { formatImprovement } from '@runclub/domain/records';
import { formatCount } from '@runclub/domain/text';
import type { ReactNode } from 'react';
import { useBackendQuery } from '../../backend/use-backend-query';
import { ReportLayout, type ReportRow } from './report-layout';
import type { ReportProps } from './report-props';

function createRow(record: ReportedRecord): ReportRow {
  const { athleteId, name, distance, timeSec, date, previousBestSec } = record;
  const gain =
    previousBestSec === null ? 'first result' : formatImprovement(previousBestSec - timeSec);
  return {
    key: `${athleteId}/${distance}`,
    title: name,
    subtitle: `${DISTANCE_LABELS[distance]} · ${gain}\n${formatShortDate(date)}`,
    cells: [formatDuration(timeSec)],
    athleteId,
  };
}

export function RecordsReport({ range, rangePicker }: ReportProps): ReactNode {
  const query = useBackendQuery('getRecordsReport', range);
  const rows = query.data?.records.map(createRow);
  return (
    <ReportLayout
      query={query}
      header={rangePicker}
      title={formatCount(rows?.length ?? 0, 'PR')}
      columns={['Time']}
      rows={rows}
      emptyMessage="No PRs were set on these dates. Try a longer range."
      exportInput={{ ...range, table: 'records' }}
    />
  );
}
