export { NoticesScreen } from './notices-screen';
export { NoticeSettingsScreen } from './notice-settings-screen';
export { NewAnnouncementScreen } from './new-announcement-screen';
