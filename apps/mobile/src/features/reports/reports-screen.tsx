import { CommonActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type CalendarDate, isCalendarDate } from '@runclub/domain/calendar';
import { checkReportRange, type DateRange, getRecentWeeks } from '@runclub/domain/report-range';
import type { ReactNode } from 'react';
import { useToday } from '../../backend/use-club-clock';
import { parseView, ViewSwitcher } from '../../ui/view-switcher';
import { AttendanceReport } from './attendance-report';
import { ProgressReport } from './progress-report';
import { RangePicker } from './range-picker';
import { RecordsReport } from './records-report';

const VIEW_LABELS = { attendance: 'Attendance', records: 'PRs', progress: 'Progress' };
const REPORTS = { attendance: AttendanceReport, records: RecordsReport, progress: ProgressReport };

const DEFAULT_WEEK_COUNT = 12;

type ReportsParams = Partial<DateRange> & { view?: keyof typeof REPORTS };

/** Params come from the address, so they can hold anything. */
function parseRange({ from = '', to = '' }: ReportsParams, today: CalendarDate): DateRange {
  const isValid = isCalendarDate(from) && isCalendarDate(to) && !checkReportRange({ from, to });
  return isValid ? { from, to } : getRecentWeeks(today, DEFAULT_WEEK_COUNT);
}

export function ReportsScreen({ route }: StaticScreenProps<ReportsParams | undefined>): ReactNode {
  const navigation = useNavigation();
  const params = route.params ?? {};
  const range = parseRange(params, useToday());
  const view = parseView(VIEW_LABELS, params.view);
  const Report = REPORTS[view];

  function setRange(newRange: DateRange): void {
    navigation.dispatch(CommonActions.setParams(newRange));
  }

  return (
    <>
      <ViewSwitcher labels={VIEW_LABELS} view={view} width="wide" />
      <Report range={range} rangePicker={<RangePicker range={range} onChange={setRange} />} />
    </>
  );
}
