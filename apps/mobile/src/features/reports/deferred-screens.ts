export { AbsenceReportScreen } from './absence-report-screen';
export { ReportsScreen } from './reports-screen';
