import type { FeatureContract } from '../define';

export const waitlistContract = {} as const satisfies FeatureContract;
