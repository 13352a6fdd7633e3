import { expect, test } from 'vitest';
import { getChatState, getChatWindow } from '../src/chat';
import { getVisibilityAfterReview } from '../src/moderation';

// New York changes to daylight saving time between the chat's opening and this practice.
const PRACTICE = { startsAt: new Date('2027-03-14T09:00:00-04:00'), durationMin: 90 };

test.for([
  ['2027-03-12T07:59:59-05:00', 'upcoming'],
  ['2027-03-12T08:00:00-05:00', 'open'],
  ['2027-03-15T10:29:59-04:00', 'open'],
  ['2027-03-15T10:30:00-04:00', 'readOnly'],
])('at %s the chat is %s', ([now, expected]) => {
  expect(getChatState(getChatWindow(PRACTICE), new Date(now))).toBe(expected);
});

test.for([
  ['hide', 'visible', 'hidden'],
  ['hide', 'underReview', 'hidden'],
  ['dismiss', 'underReview', 'visible'],
  ['dismiss', 'hidden', 'hidden'],
  ['restore', 'hidden', 'visible'],
] as const)('%s turns %s content %s', ([decision, current, expected]) => {
  expect(getVisibilityAfterReview(current, decision)).toBe(expected);
});
