import { type AccessRows, COACHES } from './access-row';

const RANGE = { from: '2027-01-01', to: '2027-03-01' };

export default {
  getAttendanceReport: { allowed: COACHES, arrange: () => RANGE },
  getRecordsReport: { allowed: COACHES, arrange: () => RANGE },
  getProgressReport: { allowed: COACHES, arrange: () => RANGE },
  getAbsenceReport: { allowed: COACHES, arrange: () => ({}) },
  exportReport: { allowed: COACHES, arrange: () => ({ ...RANGE, table: 'athletes' }) },
} satisfies AccessRows;
