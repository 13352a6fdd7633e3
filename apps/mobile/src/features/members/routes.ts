import { requirePermission } from '../../navigation/conditions';
import { deferScreen } from '../../navigation/defer-screen';

export const memberRoutes = {
  Members: {
    screen: deferScreen('MembersScreen'),
    linking: 'admin/members',
    options: { title: 'Members' },
    if: requirePermission('admin'),
  },
  AddMember: {
    screen: deferScreen('AddMemberScreen'),
    linking: 'admin/members/new',
    options: { title: 'Add a person' },
    if: requirePermission('admin'),
  },
  Member: {
    screen: deferScreen('MemberScreen'),
    linking: 'admin/members/:memberId',
    options: { title: 'Member' },
    if: requirePermission('admin'),
  },
  RenameMember: {
    screen: deferScreen('RenameMemberScreen'),
    linking: 'admin/members/:memberId/name',
    options: { title: 'Change name' },
    if: requirePermission('admin'),
  },
  ChangeMemberEmail: {
    screen: deferScreen('ChangeMemberEmailScreen'),
    linking: 'admin/members/:memberId/email',
    options: { title: 'Change email' },
    if: requirePermission('admin'),
  },
  AdminLog: {
    screen: deferScreen('AdminLogScreen'),
    linking: 'admin/log',
    options: { title: 'Change log' },
    if: requirePermission('admin'),
  },
};
