import type { FeatureContract } from '../define';

export const privacyContract = {} as const satisfies FeatureContract;
