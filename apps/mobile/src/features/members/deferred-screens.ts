export { MembersScreen } from './members-screen';
export { AdminLogScreen } from './admin-log-screen';
