import { requirePermission } from '../../navigation/conditions';
import { deferScreen } from '../../navigation/defer-screen';

export const clubRoutes = {
  ClubDetails: {
    screen: deferScreen('ClubDetailsScreen'),
    linking: 'admin/club',
    options: { title: 'Club details' },
    if: requirePermission('admin'),
  },
};
