import { useNavigation } from '@react-navigation/native';
import type { Output } from '@runclub/contract';
import { formatWeek } from '@runclub/domain/date-format';
import { formatCount } from '@runclub/domain/text';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import { type ReactNode, useState } from 'react';
import { useBackendQuery } from '../../backend/use-backend-query';
import { Card, ListCard } from '../../ui/card';
import { CountChart } from '../../ui/chart';
import { Chips } from '../../ui/chips';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { listOptions } from '../../ui/option';
import { Text } from '../../ui/text';
import { ReportLayout, type ReportRow } from './report-layout';
import type { ReportProps } from './report-props';

type Report = Output<'getAttendanceReport'>;

const TABLE_LABELS = { athletes: 'By athlete', weeks: 'By week' };
type Table = keyof typeof TABLE_LABELS;

function listRows({ athletes, weeks }: Report, table: Table): ReportRow[] {
  if (table === 'athletes') {
    return athletes.map(({ athleteId, name, active, attendedCount, noShowCount }) => ({
      key: athleteId,
      title: name,
      cells: [attendedCount, noShowCount],
      athleteId: active ? athleteId : undefined,
    }));
  }
  return weeks
    .map(({ weekStart, attendedCount, noShowCount }) => ({
      key: weekStart,
      title: formatWeek(weekStart),
      subtitle: weekStart.slice(0, 4),
      cells: [attendedCount, noShowCount],
    }))
    .reverse();
}

function AttendanceSummary({ report }: { report: Report }): ReactNode {
  const athleteCount = report.athletes.filter((athlete) => athlete.attendedCount > 0).length;
  return (
    <Card>
      <Column gap="xs">
        <Text variant="title" role="heading">
          {formatCount(report.attendedCount, 'check-in')}
        </Text>
        <Text color="muted">
          {formatCount(athleteCount, 'athlete')} · {formatCount(report.noShowCount, 'no-show')}
        </Text>
      </Column>
      <Text variant="label">Check-ins by week</Text>
      <CountChart
        label="Chart of check-ins by week"
        points={report.weeks.map((week) => ({ date: week.weekStart, value: week.attendedCount }))}
      />
    </Card>
  );
}

export function AttendanceReport({ range, rangePicker }: ReportProps): ReactNode {
  const navigation = useNavigation();
  const [table, setTable] = useState<Table>('athletes');
  const query = useBackendQuery('getAttendanceReport', range);
  const report = query.data;
  const rows = report && listRows(report, table);

  return (
    <ReportLayout
      query={query}
      header={rangePicker}
      title={formatCount(rows?.length ?? 0, table === 'weeks' ? 'week' : 'athlete')}
      columns={['Check-ins', 'No-shows']}
      rows={rows}
      emptyMessage="Nobody was checked in on these dates. Try a longer range."
      exportInput={{ ...range, table }}
    >
      {report && (
        <>
          <AttendanceSummary report={report} />
          <ListCard>
            <ListRow
              icon={UserRoundSearch}
              title="Away three weeks"
              subtitle="Who has stopped coming"
              onPress={() => navigation.navigate('AbsenceReport')}
            />
          </ListCard>
          <Chips
            fill
            label="Table"
            options={listOptions(TABLE_LABELS)}
            value={table}
            onChange={setTable}
          />
        </>
      )}
    </ReportLayout>
  );
}
