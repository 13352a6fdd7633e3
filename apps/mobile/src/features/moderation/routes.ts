import { requirePermission } from '../../navigation/conditions';
import { deferScreen } from '../../navigation/defer-screen';

export const moderationRoutes = {
  Moderation: {
    screen: deferScreen('ModerationScreen'),
    linking: 'coach/moderation',
    options: { title: 'Moderation' },
    if: requirePermission('coach'),
  },
  BlockedUsers: {
    screen: deferScreen('BlockedUsersScreen'),
    linking: 'profile/blocked',
    options: { title: 'Blocked users' },
  },
};
