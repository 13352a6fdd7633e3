/**
 * The screens that the first load does without. They form one chunk, because Metro moves whatever
 * two lazy chunks share into a common chunk, which is part of the first load.
 */
export * from '../features/accounts/deferred-screens';
export * from '../features/club/deferred-screens';
export * from '../features/practices/deferred-screens';
