import { object } from 'yup';
import { declareOutput, type FeatureContract, NO_OUTPUT } from '../define';
import type { ExportedFile } from '../exported-file';

export const privacyContract = {
  deleteAccount: {
    access: 'account',
    input: object({}),
    output: NO_OUTPUT,
    refusals: ['lastAdmin'],
  },
  exportMyData: {
    access: 'account',
    input: object({}),
    output: declareOutput<ExportedFile>(),
  },
  signOutEverywhere: {
    access: 'account',
    input: object({}),
    output: NO_OUTPUT,
  },
} as const satisfies FeatureContract;
