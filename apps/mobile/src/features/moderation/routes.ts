import { requirePermission } from '../../navigation/conditions';
import { deferScreen } from '../../navigation/defer-screen';

export const moderationRoutes = {
  Moderation: {
    screen: deferScreen('ModerationScreen'),
    linking: 'coach/moderation',
    options: { title: 'Moderation' },
    if: requirePermission('coach'),
  },
  ReportContent: {
    screen: deferScreen('ReportContentScreen'),
    linking: 'report/:targetType/:targetId',
    options: { title: 'Report' },
    if: requirePermission('readWall'),
  },
  CommunityRules: {
    screen: deferScreen('CommunityRulesScreen'),
    linking: 'community/rules',
    options: { title: 'Community rules' },
  },
  BlockedUsers: {
    screen: deferScreen('BlockedUsersScreen'),
    linking: 'profile/blocked',
    options: { title: 'Blocked users' },
  },
};
