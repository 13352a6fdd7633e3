import type { AbsentAthlete } from '@runclub/contract/features/reports';
import { type CalendarDate, countDaysBetween } from '@runclub/domain/calendar';
import { formatDay } from '@runclub/domain/date-format';
import { formatCount } from '@runclub/domain/text';
import type { ReactNode } from 'react';
import { useBackendQuery } from '../../backend/use-backend-query';
import { useToday } from '../../backend/use-club-clock';
import { Text } from '../../ui/text';
import { ReportLayout, type ReportRow } from './report-layout';

function createRow(athlete: AbsentAthlete, today: CalendarDate): ReportRow {
  const { athleteId, name, lastAttendedOn } = athlete;
  return {
    key: athleteId,
    title: name,
    subtitle: `Last came ${lastAttendedOn ? formatDay(lastAttendedOn) : 'over a year ago'}`,
    cells: [lastAttendedOn ? Math.floor(countDaysBetween(lastAttendedOn, today) / 7) : '52+'],
    athleteId,
  };
}

export function AbsenceReportScreen(): ReactNode {
  const today = useToday();
  const query = useBackendQuery('getAbsenceReport', {});
  const rows = query.data?.athletes.map((athlete) => createRow(athlete, today));
  return (
    <ReportLayout
      query={query}
      header={
        <Text color="muted">
          Current members who used to come, and have not been checked in for three weeks.
        </Text>
      }
      title={formatCount(rows?.length ?? 0, 'athlete')}
      columns={['Weeks away']}
      rows={rows}
      emptyMessage="Nobody has been away that long."
      exportInput={{ from: today, to: today, table: 'away' }}
    />
  );
}
