import { expect, test } from 'vitest';
import { formatPracticeLabel, isReminderDue } from '../src/practice-notices';

function createPractice(time: string) {
  const date = '2027-03-11';
  const startsAt = new Date(`${date}T${time}Z`);
  return { id: 'id', title: 'Hills', date, time, startsAt, durationMin: 60, locationText: 'Park' };
}

test.for([
  ['18:00', '2027-03-05', 'Thu 6:00 PM Hills'],
  ['00:15', '2027-03-10', 'Thu 12:15 AM Hills'],
  ['12:00', '2027-03-04', 'Thu 12:00 PM Hills (11 Mar)'],
])('a practice on 11 March at %s is labeled on %s as "%s"', ([time, today, expected]) => {
  expect(formatPracticeLabel(createPractice(time), today)).toBe(expected);
});

test.for([
  ['18:00', '2027-03-10', '19:00', false],
  ['18:00', '2027-03-11', '15:59', false],
  ['18:00', '2027-03-11', '16:00', true],
  ['18:00', '2027-03-11', '18:00', false],
  ['06:30', '2027-03-10', '18:59', false],
  ['06:30', '2027-03-10', '19:00', true],
  ['06:30', '2027-03-11', '01:00', true],
])('a reminder for 11 March at %s is due on %s at %s: %s', ([start, date, time, expected]) => {
  const clock = { now: new Date(`${date}T${time}Z`), date, time };
  expect(isReminderDue(createPractice(start), clock)).toBe(expected);
});
