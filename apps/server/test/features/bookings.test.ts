import { describe, expect } from 'vitest';
import {
  addBookedUser,
  addSecondGuardian,
  bookPractice,
  cancelBooking,
} from '../support/booking-actions';
import { test } from '../support/fixtures';

async function getSpotsLeft(user, practiceId) {
  return (await user.call('getPractice', { practiceId })).spotsLeft;
}

/** Books a new practice on `date`, and returns its id. */
async function bookDate(club, user, date, time = '18:00') {
  const practiceId = await club.addPractice({ date, time });
  await bookPractice(user, practiceId);
  return practiceId;
}

describe('booking', () => {
  test('twice at once takes one spot', async ({ club }) => {
    const user = await club.addUser();
    const practiceId = await club.addPractice({ capacity: 2 });
    await Promise.all([bookPractice(user, practiceId), bookPractice(user, practiceId)]);
    expect(await getSpotsLeft(user, practiceId)).toBe(1);
  });

  test('a retry succeeds after the first attempt took the last spot', async ({ club }) => {
    const user = await club.addUser();
    const practiceId = await club.addPractice({ capacity: 1 });
    await bookPractice(user, practiceId);
    await expect(bookPractice(user, practiceId)).resolves.toEqual({});
  });

  test('500 members racing for 100 spots book exactly 100', async ({ club }) => {
    const users = await Promise.all(Array.from({ length: 500 }, () => club.addUser()));
    const practiceId = await club.addPractice({ capacity: 100 });

    const results = await Promise.allSettled(users.map((user) => bookPractice(user, practiceId)));

    const refusals = results
      .filter(({ status }) => status === 'rejected')
      .map(({ reason }) => reason.message);
    expect(refusals).toEqual(Array(400).fill('Practice full'));
    expect(await club.db.selectFrom('bookings').select('athlete_id').execute()).toHaveLength(100);
  });

  test('is refused from the start time', async ({ club }) => {
    const user = await club.addUser();
    club.clock.set('2027-03-09T23:00:00Z');
    await expect(bookDate(club, user, '2027-03-09')).rejects.toMatchObject({
      code: 'practiceStarted',
    });
  });

  test.for([
    [{ status: 'pastDue' }, 'paymentDue'],
    [{ status: 'paused' }, 'membershipInactive'],
    [{ status: 'cancelled' }, 'membershipInactive'],
    [{ plan: null }, 'membershipInactive'],
    [{ plan: 'youth' }, 'planExcludesAdult'],
  ])('is refused for a member with %o', async ([fields, code], { club }) => {
    const user = await club.addUser(fields);
    await expect(bookDate(club, user, '2027-03-09')).rejects.toMatchObject({ code });
  });

  test('is refused across programs', async ({ club }) => {
    const parent = await club.addUser();
    const booking = bookPractice(
      parent,
      await club.addPractice({ program: 'adult' }),
      await club.addChild(parent),
    );
    await expect(booking).rejects.toMatchObject({ code: 'wrongProgram' });
  });

  test('the practice detail gives the verdict before the attempt', async ({ club }) => {
    const user = await club.addUser({ status: 'pastDue' });
    const { options } = await user.call('getPractice', { practiceId: await club.addPractice() });
    expect(options).toMatchObject([{ action: 'book', refusal: { code: 'paymentDue' } }]);
  });
});

describe('booking a child', () => {
  test('counts either guardian’s membership', async ({ club }) => {
    const athleteId = await club.addChild(await club.addUser({ plan: 'youth' }));
    const secondGuardian = await addSecondGuardian(club, athleteId);
    const practiceId = await club.addPractice({ program: 'youth' });
    await expect(bookPractice(secondGuardian, practiceId, athleteId)).resolves.toEqual({});
  });

  test('needs consent to the current text', async ({ club }) => {
    const parent = await club.addUser();
    const athleteId = await club.addChild(parent);
    await club.db
      .insertInto('consent_texts')
      .values({ version: 2, body: 'New text', created_at: club.clock.getNow() })
      .execute();
    const booking = bookPractice(parent, await club.addPractice({ program: 'youth' }), athleteId);
    await expect(booking).rejects.toMatchObject({ code: 'consentRequired' });
  });
});

describe('booking the series', () => {
  async function bookSeries(user, practiceId) {
    const { results } = await user.call('bookSeries', { practiceId, athleteId: user.athleteId });
    return results.map(({ date, refusal }) => [date, refusal?.message ?? null]);
  }

  test('covers its practices on the schedule that have not started', async ({ club }) => {
    const practiceId = await club.addPractice({ date: '2027-03-01', time: '07:00', weeks: 6 });
    const user = await club.addUser();
    await bookSeries(user, practiceId);
    const { bookedPractices } = await user.call('home');
    expect(bookedPractices.map(({ date }) => date)).toEqual([
      '2027-03-08',
      '2027-03-15',
      '2027-03-22',
    ]);
    expect(await club.db.selectFrom('bookings').select('status').execute()).toHaveLength(3);
  });

  test('continues past a full week and reports it', async ({ club }) => {
    const practiceId = await club.addPractice({ weeks: 2, capacity: 1 });
    await addBookedUser(club, practiceId);
    expect(await bookSeries(await club.addUser(), practiceId)).toEqual([
      ['2027-03-09', 'Practice full'],
      ['2027-03-16', null],
    ]);
  });

  test('gives a trial member only the first week', async ({ club }) => {
    const practiceId = await club.addPractice({ weeks: 2 });
    expect(await bookSeries(await club.addUser({ plan: 'trial' }), practiceId)).toEqual([
      ['2027-03-09', null],
      ['2027-03-16', 'Your trial week ends on Mon 15 Mar 2027'],
    ]);
  });
});

describe('cancelling', () => {
  test('frees the spot', async ({ club }) => {
    const user = await club.addUser();
    const practiceId = await bookDate(club, user, '2027-03-09');
    await cancelBooking(user, practiceId);
    expect(await getSpotsLeft(user, practiceId)).toBe(20);
  });

  test('lets the athlete book again', async ({ club }) => {
    const user = await club.addUser();
    const practiceId = await bookDate(club, user, '2027-03-09');
    await cancelBooking(user, practiceId);
    await bookPractice(user, practiceId);
    expect(await getSpotsLeft(user, practiceId)).toBe(19);
  });

  test('is refused from the start time', async ({ club }) => {
    const user = await club.addUser();
    const practiceId = await bookDate(club, user, '2027-03-09');
    club.clock.set('2027-03-09T23:00:00Z');
    await expect(cancelBooking(user, practiceId)).rejects.toMatchObject({
      code: 'practiceStarted',
    });
  });
});

describe('the trial week', () => {
  test('includes the evening of its seventh club date', async ({ club }) => {
    const user = await club.addUser({ plan: 'trial' });
    await bookDate(club, user, '2027-03-08');
    await expect(bookDate(club, user, '2027-03-14', '20:30')).resolves.toBeTypeOf('string');
  });

  test('excludes the eighth', async ({ club }) => {
    const user = await club.addUser({ plan: 'trial' });
    await bookDate(club, user, '2027-03-08');
    await expect(bookDate(club, user, '2027-03-15')).rejects.toThrow(
      'Your trial week ends on Sun 14 Mar 2027',
    );
  });

  test('moves later when its first booking is cancelled', async ({ club }) => {
    const user = await club.addUser({ plan: 'trial' });
    await cancelBooking(user, await bookDate(club, user, '2027-03-08'));
    await bookDate(club, user, '2027-03-11');
    await expect(bookDate(club, user, '2027-03-18')).rejects.toThrow('ends on Wed 17 Mar 2027');
  });

  test('moves earlier when an earlier practice is booked', async ({ club }) => {
    const user = await club.addUser({ plan: 'trial' });
    await bookDate(club, user, '2027-03-11');
    await bookDate(club, user, '2027-03-09');
    await expect(bookDate(club, user, '2027-03-16')).rejects.toThrow('ends on Mon 15 Mar 2027');
  });

  test('does not move away from an existing booking', async ({ club }) => {
    const user = await club.addUser({ plan: 'trial' });
    await bookDate(club, user, '2027-03-16');
    await expect(bookDate(club, user, '2027-03-09')).rejects.toThrow(
      'Cancel your booking on Tue 16 Mar 2027 first',
    );
  });

  test('stays fixed when its first practice is cancelled after the start', async ({ club }) => {
    const user = await club.addUser({ plan: 'trial' });
    const coach = await club.addUser({ role: 'coach' });
    const practiceId = await bookDate(club, user, '2027-03-08');
    club.clock.set('2027-03-08T23:10:00Z');
    await coach.call('cancelPractice', { practiceId });
    await expect(bookDate(club, user, '2027-03-15')).rejects.toThrow('ends on Sun 14 Mar 2027');
  });

  test('allows one of two simultaneous bookings on one date', async ({ club }) => {
    const user = await club.addUser({ plan: 'trial' });
    const practiceIds = [
      await club.addPractice({ time: '07:00' }),
      await club.addPractice({ time: '18:00' }),
    ];
    const results = await Promise.allSettled(
      practiceIds.map((practiceId) => bookPractice(user, practiceId)),
    );
    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { code: 'trialDailyLimit' } },
    ]);
  });

  test('lets siblings book the same date', async ({ club }) => {
    const parent = await club.addUser({ plan: 'trial' });
    const practiceId = await club.addPractice({ program: 'youth' });
    await bookPractice(parent, practiceId, await club.addChild(parent));
    await bookPractice(parent, practiceId, await club.addChild(parent, { name: 'Leo Lund' }));
    expect(await getSpotsLeft(parent, practiceId)).toBe(18);
  });
});
