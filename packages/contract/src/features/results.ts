import type { FeatureContract } from '../define';

export const resultsContract = {} as const satisfies FeatureContract;
