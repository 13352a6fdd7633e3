import { describe, expect, test } from 'vitest';
import { findCurrentPractice, getCoverage, getTapTime } from '../src/attendance';

describe('getTapTime', () => {
  test('uses the estimate of the server’s time', () => {
    const estimatedNow = new Date('2027-03-09T23:02:05Z');
    expect(getTapTime(estimatedNow, ['2027-03-09T23:02:00Z'])).toBe('2027-03-09T23:02:05.000Z');
  });

  test('follows an earlier tap even if the estimate has stepped back', () => {
    const estimatedNow = new Date('2027-03-09T23:01:55Z');
    expect(getTapTime(estimatedNow, ['2027-03-09T23:02:00Z'])).toBe('2027-03-09T23:02:00.001Z');
  });
});

describe('getCoverage', () => {
  test('a child has the better of two guardians’ memberships', () => {
    const memberships = [
      { plan: 'full', status: 'pastDue' },
      { plan: 'youth', status: 'active' },
    ];
    expect(getCoverage('youth', memberships)).toBe('active');
  });

  test('the youth plan does not cover the parent', () => {
    expect(getCoverage('self', [{ plan: 'youth', status: 'active' }])).toBe('none');
  });
});

describe('findCurrentPractice', () => {
  const early = {
    title: 'early',
    startsAt: '2027-03-09T17:00Z',
    durationMin: 60,
    cancelled: false,
  };
  const late = { title: 'late', startsAt: '2027-03-09T18:30Z', durationMin: 90, cancelled: false };

  test.each([
    ['09:00', 'early'],
    ['17:55', 'early'],
    ['18:10', 'early'],
    ['18:20', 'late'],
    ['23:00', 'late'],
  ])('at %s it is the %s one', (time, title) => {
    expect(findCurrentPractice([early, late], new Date(`2027-03-09T${time}Z`)).title).toBe(title);
  });

  test('skips a cancelled practice', () => {
    expect(
      findCurrentPractice([{ ...early, cancelled: true }, late], new Date(early.startsAt)),
    ).toBe(late);
  });
});
