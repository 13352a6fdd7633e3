import type { FeatureContract } from '../define';

export const moderationContract = {} as const satisfies FeatureContract;
