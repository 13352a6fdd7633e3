import type { FeatureContract } from '../define';

export const chatContract = {} as const satisfies FeatureContract;
