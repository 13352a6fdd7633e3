/**
 * The screens that the first load does without. They form one chunk, because Metro moves whatever
 * two lazy chunks share into a common chunk, which is part of the first load.
 */
export * from '../features/accounts/deferred-screens';
export * from '../features/attendance/deferred-screens';
export * from '../features/billing/deferred-screens';
export * from '../features/calendar/deferred-screens';
export * from '../features/chat/deferred-screens';
export * from '../features/club/deferred-screens';
export * from '../features/coach/coach-screen';
export * from '../features/families/deferred-screens';
export * from '../features/groups/deferred-screens';
export * from '../features/library/deferred-screens';
export * from '../features/members/deferred-screens';
export * from '../features/moderation/deferred-screens';
export * from '../features/notices/deferred-screens';
export * from '../features/practices/deferred-screens';
export * from '../features/privacy/deferred-screens';
export * from '../features/reports/deferred-screens';
export * from '../features/results/deferred-screens';
export * from '../features/roster-import/deferred-screens';
export * from '../features/wall/deferred-screens';
export * from '../features/workouts/deferred-screens';
