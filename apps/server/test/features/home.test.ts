import { expect } from 'vitest';
import { test } from '../support/fixtures';

async function bookToday(club) {
  const user = await club.addUser();
  const practiceId = await club.addPractice({ date: '2027-03-01', time: '18:00', durationMin: 90 });
  await user.call('book', { practiceId, athleteId: user.athleteId });
  return { user, practiceId };
}

test('lists a booked practice while it is running', async ({ club }) => {
  const { user, practiceId } = await bookToday(club);
  await club.addPractice();
  club.clock.set('2027-03-01T19:29:00-05:00');
  expect((await user.call('home')).bookedPractices).toMatchObject([{ id: practiceId }]);
});

test('drops a booked practice once it has ended', async ({ club }) => {
  const { user } = await bookToday(club);
  club.clock.set('2027-03-01T19:30:00-05:00');
  expect((await user.call('home')).bookedPractices).toEqual([]);
});

test('today’s workout is that of today’s booked practice', async ({ club }) => {
  const { user, practiceId } = await bookToday(club);
  await club.addWorkout({ title: 'Dated today' });
  await club.addWorkout({ title: 'Of the practice', isUndated: true, practiceId });
  expect((await user.call('home')).todaysWorkout.title).toBe('Of the practice');
});

test('without a booking, today’s workout is the one dated today', async ({ club }) => {
  await club.addWorkout({ title: 'Dated tomorrow', date: '2027-03-02' });
  await club.addWorkout({ title: 'Dated today' });
  expect((await (await club.addUser()).call('home')).todaysWorkout.title).toBe('Dated today');
});

test('an expired member gets no workout', async ({ club }) => {
  await club.addWorkout();
  const user = await club.addUser({ status: 'expired' });
  expect((await user.call('home')).todaysWorkout).toBeNull();
});
