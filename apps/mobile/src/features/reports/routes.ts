import { requirePermission } from '../../navigation/conditions';
import { deferScreen } from '../../navigation/defer-screen';

export const reportRoutes = {
  Reports: {
    screen: deferScreen('ReportsScreen'),
    linking: 'coach/reports',
    options: { title: 'Reports' },
    if: requirePermission('coach'),
  },
  AbsenceReport: {
    screen: deferScreen('AbsenceReportScreen'),
    linking: 'coach/reports/away',
    options: { title: 'Away three weeks' },
    if: requirePermission('coach'),
  },
};
