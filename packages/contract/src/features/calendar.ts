import type { FeatureContract } from '../define';

export const calendarContract = {} as const satisfies FeatureContract;
