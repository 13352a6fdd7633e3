import { requirePermission } from '../../navigation/conditions';
import { deferScreen } from '../../navigation/defer-screen';

export const rosterImportRoutes = {
  ImportRoster: {
    screen: deferScreen('ImportRosterScreen'),
    linking: 'admin/import',
    options: { title: 'Import members' },
    if: requirePermission('admin'),
  },
};
