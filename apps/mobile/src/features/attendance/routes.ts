import { requirePermission } from '../../navigation/conditions';
import { deferScreen } from '../../navigation/defer-screen';

export const attendanceRoutes = {
  Session: {
    screen: deferScreen('SessionScreen'),
    linking: 'practices/:practiceId/roster',
    options: { title: 'Roster' },
    if: requirePermission('coach'),
  },
};
