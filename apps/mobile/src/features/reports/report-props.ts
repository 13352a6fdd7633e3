import type { DateRange } from '@runclub/domain/report-range';
import type { ReactNode } from 'react';

export interface ReportProps {
  range: DateRange;
  rangePicker: ReactNode;
}
