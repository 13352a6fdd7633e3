import type { FeatureContract } from '../define';

export const noticesContract = {} as const satisfies FeatureContract;
