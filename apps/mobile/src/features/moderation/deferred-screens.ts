export { BlockedUsersScreen } from './blocked-users-screen';
export { CommunityRulesScreen } from './community-rules-screen';
export { ModerationScreen } from './moderation-screen';
export { ReportContentScreen } from './report-content-screen';
