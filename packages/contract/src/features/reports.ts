import type { FeatureContract } from '../define';

export const reportsContract = {} as const satisfies FeatureContract;
