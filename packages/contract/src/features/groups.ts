import type { FeatureContract } from '../define';

export const groupsContract = {} as const satisfies FeatureContract;
