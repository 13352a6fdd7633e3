import type { FeatureContract } from '../define';

export const libraryContract = {} as const satisfies FeatureContract;
