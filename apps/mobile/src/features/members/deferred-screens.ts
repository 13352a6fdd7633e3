export { AddMemberScreen } from './add-member-screen';
export { AdminLogScreen } from './admin-log-screen';
export { ChangeMemberEmailScreen } from './change-member-email-screen';
export { MemberScreen } from './member-screen';
export { MembersScreen } from './members-screen';
export { RenameMemberScreen } from './rename-member-screen';
