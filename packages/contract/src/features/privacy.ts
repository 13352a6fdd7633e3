import { object } from 'yup';
import { type FeatureContract, NO_OUTPUT } from '../define';

export const privacyContract = {
  deleteAccount: {
    access: 'account',
    input: object({}),
    output: NO_OUTPUT,
    refusals: ['lastAdmin'],
  },
  signOutEverywhere: {
    access: 'account',
    input: object({}),
    output: NO_OUTPUT,
  },
} as const satisfies FeatureContract;
