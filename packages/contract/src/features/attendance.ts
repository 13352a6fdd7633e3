import type { FeatureContract } from '../define';

export const attendanceContract = {} as const satisfies FeatureContract;
