import { requirePermission } from '../../navigation/conditions';
import { deferScreen } from '../../navigation/defer-screen';

export const chatRoutes = {
  PracticeChat: {
    screen: deferScreen('PracticeChatScreen'),
    linking: 'practices/:practiceId/chat',
    options: { title: 'Practice chat' },
    if: requirePermission('readChat'),
  },
};
