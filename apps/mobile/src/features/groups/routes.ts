import { requirePermission } from '../../navigation/conditions';
import { deferScreen } from '../../navigation/defer-screen';

export const groupRoutes = {
  Groups: {
    screen: deferScreen('GroupsScreen'),
    linking: 'practices/:practiceId/groups',
    options: { title: 'Pace groups' },
    if: requirePermission('coach'),
  },
  TrackSheet: {
    screen: deferScreen('TrackSheetScreen'),
    linking: 'practices/:practiceId/track-sheet',
    options: { title: 'Track sheet' },
    if: requirePermission('coach'),
  },
};
