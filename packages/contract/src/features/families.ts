import type { FeatureContract } from '../define';

export const familiesContract = {} as const satisfies FeatureContract;
