import { requirePermission } from '../../navigation/conditions';
import { deferScreen } from '../../navigation/defer-screen';

export const attendanceRoutes = {
  Session: {
    screen: deferScreen('SessionScreen'),
    linking: 'practices/:practiceId/roster',
    options: { title: 'Roster' },
    if: requirePermission('coach'),
  },
  EveryoneBack: {
    screen: deferScreen('EveryoneBackScreen'),
    linking: 'practices/:practiceId/everyone-back',
    options: { title: 'Everyone back' },
    if: requirePermission('coach'),
  },
  PastPractices: {
    screen: deferScreen('PastPracticesScreen'),
    linking: 'coach/past-practices',
    options: { title: 'Past practices' },
    if: requirePermission('coach'),
  },
};
