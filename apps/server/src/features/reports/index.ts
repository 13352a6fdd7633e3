import type { reportsContract } from '@runclub/contract/features/reports';
import type { Handlers } from '../../http/handler';
import { exportReport } from './export-report';
import { getAbsenceReport } from './get-absence-report';
import { getAttendanceReport } from './get-attendance-report';
import { getProgressReport } from './get-progress-report';
import { getRecordsReport } from './get-records-report';

export const reportHandlers: Handlers<typeof reportsContract> = {
  getAttendanceReport,
  getRecordsReport,
  getProgressReport,
  getAbsenceReport,
  exportReport,
};
