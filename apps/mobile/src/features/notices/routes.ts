import { requirePermission } from '../../navigation/conditions';
import { deferScreen } from '../../navigation/defer-screen';

export const noticeRoutes = {
  Notices: {
    screen: deferScreen('NoticesScreen'),
    linking: 'notices',
    options: { title: 'Notifications' },
  },
  NoticeSettings: {
    screen: deferScreen('NoticeSettingsScreen'),
    linking: 'profile/notifications',
    options: { title: 'Notification settings' },
  },
  NewAnnouncement: {
    screen: deferScreen('NewAnnouncementScreen'),
    linking: 'coach/announce',
    options: { title: 'Announcement' },
    if: requirePermission('coach'),
  },
};
