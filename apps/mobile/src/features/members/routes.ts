import { requirePermission } from '../../navigation/conditions';
import { deferScreen } from '../../navigation/defer-screen';

const useIsAdmin = requirePermission('admin');

export const memberRoutes = {
  Members: {
    screen: deferScreen('MembersScreen'),
    linking: 'admin/members',
    options: { title: 'Members' },
    if: useIsAdmin,
  },
  AddMember: {
    screen: deferScreen('AddMemberScreen'),
    linking: 'admin/members/new',
    options: { title: 'Add a person' },
    if: useIsAdmin,
  },
  Member: {
    screen: deferScreen('MemberScreen'),
    linking: 'admin/members/:memberId',
    options: { title: 'Member' },
    if: useIsAdmin,
  },
  RenameMember: {
    screen: deferScreen('RenameMemberScreen'),
    linking: 'admin/members/:memberId/name',
    options: { title: 'Change name' },
    if: useIsAdmin,
  },
  ChangeMemberEmail: {
    screen: deferScreen('ChangeMemberEmailScreen'),
    linking: 'admin/members/:memberId/email',
    options: { title: 'Change email' },
    if: useIsAdmin,
  },
  AdminLog: {
    screen: deferScreen('AdminLogScreen'),
    linking: 'admin/log',
    options: { title: 'Change log' },
    if: useIsAdmin,
  },
};
