import type { AthleteProgress } from '@runclub/contract/features/reports';
import { formatDuration } from '@runclub/domain/duration';
import { getFiveKEquivalent } from '@runclub/domain/paces';
import { formatImprovement, getImprovementSec } from '@runclub/domain/records';
import { formatCount } from '@runclub/domain/text';
import type { ReactNode } from 'react';
import { useBackendQuery } from '../../backend/use-backend-query';
import { Text } from '../../ui/text';
import { ReportLayout, type ReportRow } from './report-layout';
import type { ReportProps } from './report-props';

/** The most improved first. An athlete with nothing to compare counts as unchanged. */
function sortByImprovement(athletes: AthleteProgress[]): AthleteProgress[] {
  const getRank = ({ baseline, latest }: AthleteProgress): number =>
    getImprovementSec(baseline ?? latest, latest);
  return [...athletes].sort((a, b) => getRank(b) - getRank(a));
}

function createRow({ athleteId, name, baseline, latest }: AthleteProgress): ReportRow {
  return {
    key: athleteId,
    title: name,
    subtitle: baseline ? formatImprovement(getImprovementSec(baseline, latest)) : 'First result',
    cells: [baseline, latest].map((result) =>
      result ? formatDuration(getFiveKEquivalent(result)) : '–',
    ),
    athleteId,
  };
}

export function ProgressReport({ range, rangePicker }: ReportProps): ReactNode {
  const query = useBackendQuery('getProgressReport', range);
  const rows = query.data && sortByImprovement(query.data.athletes).map(createRow);
  return (
    <ReportLayout
      query={query}
      header={rangePicker}
      title={formatCount(rows?.length ?? 0, 'athlete')}
      columns={['Start', 'Latest']}
      rows={rows}
      emptyMessage="Nobody has a result on these dates. Try a longer range."
      exportInput={{ ...range, table: 'progress' }}
    >
      {rows && rows.length > 0 && (
        <Text variant="detail" color="muted">
          5K equivalents, the most improved first. Start is the last result before these dates, or
          else the first within them.
        </Text>
      )}
    </ReportLayout>
  );
}
