export { ModerationScreen } from './moderation-screen';
export { BlockedUsersScreen } from './blocked-users-screen';
