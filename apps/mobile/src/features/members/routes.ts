import { requirePermission } from '../../navigation/conditions';
import { deferScreen } from '../../navigation/defer-screen';

export const memberRoutes = {
  Members: {
    screen: deferScreen('MembersScreen'),
    linking: 'admin/members',
    options: { title: 'Members' },
    if: requirePermission('admin'),
  },
  AdminLog: {
    screen: deferScreen('AdminLogScreen'),
    linking: 'admin/log',
    options: { title: 'Change log' },
    if: requirePermission('admin'),
  },
};
