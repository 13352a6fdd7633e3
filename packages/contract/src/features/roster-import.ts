import type { FeatureContract } from '../define';

export const rosterImportContract = {} as const satisfies FeatureContract;
