import type { FeatureContract } from '../define';

export const wallContract = {} as const satisfies FeatureContract;
