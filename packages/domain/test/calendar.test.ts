import { expect, test } from 'vitest';
import { addDays, getWeekStart, isCalendarDate } from '../src/calendar';

test('1 January 2027 belongs to the week of 28 December 2026', () => {
  expect(getWeekStart('2027-01-01')).toBe('2026-12-28');
});

test('a Sunday ends its week', () => {
  expect(getWeekStart('2027-03-14')).toBe('2027-03-08');
});

test('adding days counts a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test.for(['2027-02-29', '2027-04-31', '2027-13-01', '2027-3-9', '0000-01-01', '2027-03-09T00:00Z'])(
  '%s is not a calendar date',
  (value) => {
    expect(isCalendarDate(value)).toBe(false);
  },
);
