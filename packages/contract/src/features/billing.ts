import type { FeatureContract } from '../define';

export const billingContract = {} as const satisfies FeatureContract;
