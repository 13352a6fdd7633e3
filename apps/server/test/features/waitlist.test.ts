import { describe, expect } from 'vitest';
import { runInTransaction } from '../../src/context';
import { lockFamilyBookings, releaseUncoveredBookings } from '../../src/features/bookings/release';
import { purgeWaitlistsJob } from '../../src/features/waitlist/purge-waitlists-job';
import {
  addBookedUser,
  addSecondGuardian,
  addWaitingUser,
  bookPractice,
  cancelBooking,
  getBookingOption,
  joinWaitlist,
  listNotices,
} from '../support/booking-actions';
import { test } from '../support/fixtures';
import { PRACTICE_FIELDS } from '../support/test-club';

const TWELVE_HOURS_BEFORE_START = '2027-03-09T11:00:00Z';

async function addFullPractice(club) {
  const practiceId = await club.addPractice({ capacity: 1 });
  return { practiceId, holder: await addBookedUser(club, practiceId) };
}

async function addWaitlist(club) {
  const { practiceId, holder } = await addFullPractice(club);
  const first = await addWaitingUser(club, practiceId);
  const second = await addWaitingUser(club, practiceId);
  return { practiceId, holder, first, second };
}

/** Each user's waitlist position, or else their booking status. */
async function listStates(users, practiceId) {
  const options = await Promise.all(users.map((user) => getBookingOption(user, practiceId)));
  return options.map((option) => option.waitlistPosition ?? option.status);
}

function updateMembership(db, user, columns) {
  return db.updateTable('memberships').set(columns).where('member_id', '=', user.id).execute();
}

describe('joining a waitlist', () => {
  test('again keeps the position', async ({ club }) => {
    const { practiceId, first } = await addWaitlist(club);
    expect(await joinWaitlist(first, practiceId)).toEqual({ position: 1 });
  });

  test('after leaving goes to the end', async ({ club }) => {
    const { practiceId, first } = await addWaitlist(club);
    await first.call('leaveWaitlist', { practiceId, athleteId: first.athleteId });
    expect(await joinWaitlist(first, practiceId)).toEqual({ position: 2 });
  });

  test('is refused while a spot is open', async ({ club }) => {
    await expect(addWaitingUser(club, await club.addPractice())).rejects.toMatchObject({
      code: 'spotAvailable',
    });
  });

  test('is refused for an athlete who has a spot', async ({ club }) => {
    const { practiceId, holder } = await addFullPractice(club);
    await expect(joinWaitlist(holder, practiceId)).rejects.toMatchObject({ code: 'alreadyBooked' });
  });

  test('shows on the schedule', async ({ club }) => {
    const { first } = await addWaitlist(club);
    expect((await first.call('schedule')).practices).toMatchObject([{ isWaitlisted: true }]);
  });
});

describe('a spot that opens', () => {
  test('goes to the first in line', async ({ club }) => {
    const { practiceId, holder, first, second } = await addWaitlist(club);
    await cancelBooking(holder, practiceId);
    expect(await listStates([first, second], practiceId)).toEqual(['booked', 1]);
  });

  test('through a higher capacity goes to as many as fit', async ({ club }) => {
    const { practiceId, first, second } = await addWaitlist(club);
    const third = await addWaitingUser(club, practiceId, { role: 'coach' });
    await third.call('updatePractice', { ...PRACTICE_FIELDS, practiceId, capacity: 3 });
    expect(await listStates([first, second, third], practiceId)).toEqual(['booked', 'booked', 1]);
  });

  test('goes to nobody while the practice is still over capacity', async ({ club }) => {
    const practiceId = await club.addPractice({ capacity: 2 });
    await addBookedUser(club, practiceId);
    const holder = await addBookedUser(club, practiceId);
    const coach = await addWaitingUser(club, practiceId, { role: 'coach' });
    await coach.call('updatePractice', { ...PRACTICE_FIELDS, practiceId, capacity: 1 });
    await cancelBooking(holder, practiceId);
    expect(await listStates([coach], practiceId)).toEqual([1]);
  });

  test.for([
    ['is past due', (club, user) => updateMembership(club.db, user, { status: 'pastDue' })],
    ['is suspended', (club, user) => club.suspendUser(user)],
  ])('skips a member who %s, and leaves them in line', async ([, disqualifyUser], { club }) => {
    const { practiceId, holder, first, second } = await addWaitlist(club);
    await disqualifyUser(club, first);
    await cancelBooking(holder, practiceId);
    expect(await listStates([first, second], practiceId)).toEqual([1, 'booked']);
  });

  test('starts the week of a promoted trial member', async ({ club }) => {
    const { practiceId, holder } = await addFullPractice(club);
    const user = await addWaitingUser(club, practiceId, { plan: 'trial' });
    await cancelBooking(holder, practiceId);
    await expect(
      bookPractice(user, await club.addPractice({ date: '2027-03-16' })),
    ).rejects.toThrow('Your trial week ends on Mon 15 Mar 2027');
  });

  test('is told to both guardians of a promoted child, without the name', async ({ club }) => {
    const practiceId = await club.addPractice({ program: 'youth', capacity: 1 });
    const parent = await club.addUser();
    const siblingId = await club.addChild(parent, { name: 'Leo Lund' });
    const childId = await club.addChild(parent, { name: 'Mia Lund' });
    const secondGuardian = await addSecondGuardian(club, childId);
    await bookPractice(parent, practiceId, siblingId);
    await joinWaitlist(parent, practiceId, childId);

    await cancelBooking(parent, practiceId, siblingId);

    const expected = [
      { title: 'Booked from the waitlist', body: expect.not.stringMatching('Mia') },
    ];
    expect(await listNotices(parent)).toMatchObject(expected);
    expect(await listNotices(secondGuardian)).toMatchObject(expected);
  });

  test.for(['deleteAccount', 'withdrawConsent'] as const)(
    'goes to a child after %s by the guardian who joined',
    async (functionName, { club }) => {
      const practiceId = await club.addPractice({ program: 'youth', capacity: 1 });
      const otherParent = await club.addUser();
      const holderId = await club.addChild(otherParent);
      await bookPractice(otherParent, practiceId, holderId);
      const parent = await club.addUser();
      const athleteId = await club.addChild(parent);
      const secondGuardian = await addSecondGuardian(club, athleteId);
      await joinWaitlist(secondGuardian, practiceId, athleteId);
      await secondGuardian.call(functionName, { athleteId });

      await cancelBooking(otherParent, practiceId, holderId);

      expect(await listStates([parent], practiceId)).toEqual(['booked']);
    },
  );
});

describe('a spot that opens within 12 hours of the start', () => {
  async function openLateSpot(club) {
    const waitlist = await addWaitlist(club);
    club.clock.set(TWELVE_HOURS_BEFORE_START);
    await cancelBooking(waitlist.holder, waitlist.practiceId);
    return waitlist;
  }

  test('books nobody', async ({ club }) => {
    const { practiceId, first, second } = await openLateSpot(club);
    expect(await listStates([first, second], practiceId)).toEqual([1, 2]);
  });

  test('is told to all who wait', async ({ club }) => {
    const { first, second } = await openLateSpot(club);
    expect(await listNotices(first)).toMatchObject([{ title: 'A spot opened up' }]);
    expect(await listNotices(second)).toMatchObject([{ title: 'A spot opened up' }]);
  });

  test('goes to the first who books', async ({ club }) => {
    const { practiceId, first, second } = await openLateSpot(club);
    await bookPractice(second, practiceId);
    expect(await listStates([first, second], practiceId)).toEqual([1, 'booked']);
  });

  test('is not told again after an unrelated edit', async ({ club }) => {
    const { practiceId, first } = await openLateSpot(club);
    const coach = await club.addUser({ role: 'coach' });
    await coach.call('updatePractice', { ...PRACTICE_FIELDS, practiceId, capacity: 1 });
    expect(await listNotices(first)).toHaveLength(1);
  });

  test('is told again after it was taken and freed', async ({ club }) => {
    const { practiceId, first, second } = await openLateSpot(club);
    await bookPractice(second, practiceId);
    await cancelBooking(second, practiceId);
    expect(await listNotices(first)).toHaveLength(2);
  });
});

describe('a membership change', () => {
  test.for([
    [{ status: 'cancelled' }, ['cancelled', 'booked']],
    [{ plan: 'youth' }, ['cancelled', 'booked']],
    [{ status: 'pastDue' }, ['booked', 1]],
  ])('to %o leaves holder and first in line as %o', async ([columns, expected], { club }) => {
    const { practiceId, holder, first } = await addWaitlist(club);
    await runInTransaction(club.getContext(), async (transaction) => {
      await lockFamilyBookings(transaction, holder.id);
      await updateMembership(transaction.db, holder, columns);
      await releaseUncoveredBookings(transaction, holder.id);
    });
    expect(await listStates([holder, first], practiceId)).toEqual(expected);
  });
});

test('a coach sees the waitlist in order, and who would be skipped', async ({ club }) => {
  const { practiceId, first, second } = await addWaitlist(club);
  await club.suspendUser(first);
  const coach = await club.addUser({ role: 'coach' });
  expect((await coach.call('listWaitlist', { practiceId })).entries).toMatchObject([
    { name: first.name, isEligible: false },
    { name: second.name, isEligible: true },
  ]);
});

test('cancelling a practice tells those who wait', async ({ club }) => {
  const { practiceId, first } = await addWaitlist(club);
  const coach = await club.addUser({ role: 'coach' });
  await coach.call('cancelPractice', { practiceId });
  expect(await listNotices(first)).toMatchObject([{ title: 'Practice cancelled' }]);
});

test.for([
  ['2027-03-09T20:00:00-05:00', 2],
  ['2027-03-10T01:00:00-05:00', 0],
])('the purge at %s leaves %i entries', async ([instant, expectedCount], { club }) => {
  const { practiceId, holder } = await addWaitlist(club);
  club.clock.set(instant);
  await purgeWaitlistsJob.run(club.getContext());
  expect((await holder.call('getPractice', { practiceId })).waitlistCount).toBe(expectedCount);
});
