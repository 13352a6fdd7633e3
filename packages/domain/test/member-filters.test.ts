import { expect, test } from 'vitest';
import { matchesMemberFilter } from '../src/member-filters';

const TRIAL_MEMBER = { role: 'member', isClaimed: true, membership: { status: 'trial' } } as const;

test.for([
  { trialEndsOn: '2027-03-08', expected: true },
  { trialEndsOn: '2027-03-14', expected: true },
  { trialEndsOn: '2027-03-15', expected: false },
  { trialEndsOn: null, expected: false },
])(
  'on 8 March, trialEnding is $expected for an end on $trialEndsOn',
  ({ trialEndsOn, expected }) => {
    const member = { ...TRIAL_MEMBER, trialEndsOn };
    expect(matchesMemberFilter(member, 'trialEnding', '2027-03-08')).toBe(expected);
  },
);
