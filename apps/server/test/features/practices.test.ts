import { describe, expect } from 'vitest';
import { addBookedUser, getBookingOption } from '../support/booking-actions';
import { test } from '../support/fixtures';
import { PRACTICE_FIELDS } from '../support/test-club';

/** A series on 9, 16 and 23 March, across the change to daylight saving time. */
async function createSeries(club) {
  const coach = await club.addUser({ role: 'coach' });
  const { practices } = await coach.call('createPractice', { ...PRACTICE_FIELDS, weeks: 3 });
  return { coach, practices, practiceIds: practices.map((practice) => practice.id) };
}

async function listScheduleField(user, field) {
  return (await user.call('schedule')).practices.map((practice) => practice[field]);
}

async function getBookingStatus(user, practiceId) {
  return (await getBookingOption(user, practiceId)).status;
}

describe('the schedule', () => {
  test('covers today and the next 27 club dates', async ({ club }) => {
    for (const date of ['2027-02-28', '2027-03-01', '2027-03-28', '2027-03-29'])
      await club.addPractice({ date });
    // Already 2 March in UTC.
    club.clock.set('2027-03-01T23:30:00-05:00');
    expect(await listScheduleField(await club.addUser(), 'date')).toEqual([
      '2027-03-01',
      '2027-03-28',
    ]);
  });

  test('names only the caller’s own booked athletes', async ({ club }) => {
    const practiceId = await club.addPractice();
    await addBookedUser(club, practiceId);
    const user = await addBookedUser(club, practiceId);
    expect(await listScheduleField(user, 'bookedAthleteIds')).toEqual([[user.athleteId]]);
  });

  test('is continued for coaches by the later practices', async ({ club }) => {
    await club.addPractice({ date: '2027-03-28' });
    const laterId = await club.addPractice({ date: '2027-03-29' });
    const coach = await club.addUser({ role: 'coach' });
    expect((await coach.call('listLaterPractices')).practices).toMatchObject([{ id: laterId }]);
  });
});

describe('a weekly series', () => {
  test('keeps its wall-clock time', async ({ club }) => {
    const { practices } = await createSeries(club);
    expect(practices.map((practice) => practice.startsAt)).toEqual([
      '2027-03-09T23:00:00.000Z',
      '2027-03-16T22:00:00.000Z',
      '2027-03-23T22:00:00.000Z',
    ]);
  });

  test.for([
    ['one', ['2027-03-09', '2027-03-17', '2027-03-23']],
    ['following', ['2027-03-09', '2027-03-17', '2027-03-24']],
  ])('is moved with scope %s', async ([scope, expectedDates], { club }) => {
    const { coach, practiceIds } = await createSeries(club);
    await coach.call('updatePractice', {
      ...PRACTICE_FIELDS,
      practiceId: practiceIds[1],
      scope,
      date: '2027-03-17',
    });
    expect(await listScheduleField(coach, 'date')).toEqual(expectedDates);
  });

  test.for([
    ['one', [false, true, false]],
    ['following', [false, true, true]],
  ])('is cancelled with scope %s', async ([scope, expectedFlags], { club }) => {
    const { coach, practiceIds } = await createSeries(club);
    await coach.call('cancelPractice', { practiceId: practiceIds[1], scope });
    expect(await listScheduleField(coach, 'cancelled')).toEqual(expectedFlags);
  });
});

describe('editing a booked practice', () => {
  test('lowering capacity evicts nobody, and leaves zero spots', async ({ club }) => {
    const {
      coach,
      practiceIds: [practiceId],
    } = await createSeries(club);
    await addBookedUser(club, practiceId);
    const lastUser = await addBookedUser(club, practiceId);
    await coach.call('updatePractice', { ...PRACTICE_FIELDS, practiceId, capacity: 1 });
    expect(await lastUser.call('getPractice', { practiceId })).toMatchObject({
      spotsLeft: 0,
      options: [{ status: 'booked' }],
    });
  });

  test('to a later date undoes its no-shows', async ({ club }) => {
    const { coach, practiceIds } = await createSeries(club);
    const [practiceId] = practiceIds;
    const user = await addBookedUser(club, practiceId);
    await club.db.updateTable('bookings').set({ is_overdue: true }).execute();
    await coach.call('updatePractice', { ...PRACTICE_FIELDS, practiceId, date: '2027-03-11' });
    expect(await getBookingStatus(user, practiceId)).toBe('booked');
  });

  test('cannot change its program', async ({ club }) => {
    const {
      coach,
      practiceIds: [practiceId],
    } = await createSeries(club);
    await addBookedUser(club, practiceId);
    const update = coach.call('updatePractice', {
      ...PRACTICE_FIELDS,
      practiceId,
      program: 'youth',
    });
    await expect(update).rejects.toHaveProperty('fields.program');
  });
});

describe('cancelling a practice', () => {
  test('cancels its bookings', async ({ club }) => {
    const {
      coach,
      practiceIds: [practiceId],
    } = await createSeries(club);
    const user = await addBookedUser(club, practiceId);
    await coach.call('cancelPractice', { practiceId });
    expect(await getBookingStatus(user, practiceId)).toBe('cancelled');
  });

  test('leaves those already checked in as attended', async ({ club }) => {
    const {
      coach,
      practiceIds: [practiceId],
    } = await createSeries(club);
    const user = await addBookedUser(club, practiceId);
    await club.db.updateTable('bookings').set({ attended: true }).execute();
    await coach.call('cancelPractice', { practiceId });
    expect(await getBookingStatus(user, practiceId)).toBe('attended');
  });

  test('refuses new bookings', async ({ club }) => {
    const {
      coach,
      practiceIds: [practiceId],
    } = await createSeries(club);
    await coach.call('cancelPractice', { practiceId });
    await expect(addBookedUser(club, practiceId)).rejects.toMatchObject({
      code: 'practiceCancelled',
    });
  });
});
