import { requirePermission } from '../../navigation/conditions';
import { deferScreen } from '../../navigation/defer-screen';

const useIsCoach = requirePermission('coach');

export const attendanceRoutes = {
  Session: {
    screen: deferScreen('SessionScreen'),
    linking: 'practices/:practiceId/roster',
    options: { title: 'Roster' },
    if: useIsCoach,
  },
  EveryoneBack: {
    screen: deferScreen('EveryoneBackScreen'),
    linking: 'practices/:practiceId/everyone-back',
    options: { title: 'Everyone back' },
    if: useIsCoach,
  },
  PastPractices: {
    screen: deferScreen('PastPracticesScreen'),
    linking: 'coach/past-practices',
    options: { title: 'Past practices' },
    if: useIsCoach,
  },
};
