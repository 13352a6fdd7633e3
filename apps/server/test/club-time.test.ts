import { expect, test } from 'vitest';
import { convertToClubTime, convertToInstant } from '../src/club-time';

test.for([
  [
    'a skipped time moves forward',
    '2027-03-14',
    '02:30',
    'America/New_York',
    '2027-03-14T07:30:00.000Z',
  ],
  [
    'a time after the change uses the new offset',
    '2027-03-14',
    '09:00',
    'America/New_York',
    '2027-03-14T13:00:00.000Z',
  ],
  [
    'a repeated time is its first occurrence',
    '2027-11-07',
    '01:30',
    'America/New_York',
    '2027-11-07T05:30:00.000Z',
  ],
  [
    'a zone can be offset by 45 minutes',
    '2027-03-09',
    '05:00',
    'Asia/Kathmandu',
    '2027-03-08T23:15:00.000Z',
  ],
])('%s', ([, date, time, timeZone, expected]) => {
  expect(convertToInstant({ date, time }, timeZone).toISOString()).toBe(expected);
});

test('the club’s date can differ from the UTC date', () => {
  expect(convertToClubTime(new Date('2027-03-15T00:30:00Z'), 'America/New_York')).toEqual({
    date: '2027-03-14',
    time: '20:30',
  });
});
