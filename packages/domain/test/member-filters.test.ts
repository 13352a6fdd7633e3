import { expect, test } from 'vitest';
import { isTrialEnding } from '../src/member-filters';

test.for([
  { trialEndsOn: '2027-03-08', expected: true },
  { trialEndsOn: '2027-03-14', expected: true },
  { trialEndsOn: '2027-03-15', expected: false },
  { trialEndsOn: null, expected: false },
])(
  'on 8 March, isTrialEnding is $expected for an end on $trialEndsOn',
  ({ trialEndsOn, expected }) => {
    expect(isTrialEnding(trialEndsOn, '2027-03-08')).toBe(expected);
  },
);
