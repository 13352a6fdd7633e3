import type { FeatureContract } from '../define';

export const membersContract = {} as const satisfies FeatureContract;
