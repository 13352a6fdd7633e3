import fc from 'fast-check';
import { expect } from 'vitest';
import { bookPractice, cancelBooking, joinWaitlist } from '../support/booking-actions';
import { test } from '../support/fixtures';
import { PRACTICE_FIELDS } from '../support/test-club';

const SEED = 20270309;
const ROUND_COUNT = 12;
const OPERATIONS_PER_ROUND = 50;
const USER_COUNT = 16;
const DATES = ['2027-03-09', '2027-03-16', '2027-03-23'];

const operationArbitrary = fc.record({
  type: fc.oneof(
    { weight: 12, arbitrary: fc.constant('bookOrJoin') },
    { weight: 6, arbitrary: fc.constant('cancel') },
    { weight: 1, arbitrary: fc.constant('leaveWaitlist') },
    { weight: 1, arbitrary: fc.constant('changeCapacity') },
    { weight: 1, arbitrary: fc.constant('deleteAccount') },
  ),
  userIndex: fc.nat(USER_COUNT - 1),
  practiceIndex: fc.nat(DATES.length - 1),
  capacity: fc.integer({ min: 2, max: 6 }),
});

function runOperation({ coach, users, practiceIds }, { type, userIndex, practiceIndex, capacity }) {
  const user = users[userIndex];
  const practiceId = practiceIds[practiceIndex];
  switch (type) {
    case 'bookOrJoin':
      return bookPractice(user, practiceId).catch((error) =>
        error.code === 'practiceFull' ? joinWaitlist(user, practiceId) : Promise.reject(error),
      );
    case 'cancel':
      return cancelBooking(user, practiceId);
    case 'leaveWaitlist':
      return user.call('leaveWaitlist', { practiceId, athleteId: user.athleteId });
    case 'changeCapacity':
      return coach.call('updatePractice', {
        ...PRACTICE_FIELDS,
        practiceId,
        date: DATES[practiceIndex],
        scope: 'following',
        capacity,
      });
    case 'deleteAccount':
      return user.call('deleteAccount');
  }
}

async function readPractice({ db }, practiceId) {
  const { capacity } = await db
    .selectFrom('practices')
    .select('capacity')
    .where('id', '=', practiceId)
    .executeTakeFirstOrThrow();
  const bookings = await db
    .selectFrom('bookings')
    .select('athlete_id')
    .where('practice_id', '=', practiceId)
    .where('status', '=', 'booked')
    .execute();
  const queue = await db
    .selectFrom('waitlist_entries')
    .select(['athlete_id as athleteId', 'sequence'])
    .where('practice_id', '=', practiceId)
    .execute();
  return { capacity, bookedIds: bookings.map((booking) => booking.athlete_id), queue };
}

/** Those who got a spot although someone who had joined the waitlist before them still waits. */
function listBookedOutOfTurn(before, after) {
  const stillWaiting = before.queue.filter((entry) =>
    after.queue.some(({ sequence }) => sequence === entry.sequence),
  );
  return after.bookedIds
    .filter((id) => !before.bookedIds.includes(id))
    .filter((id) => {
      const ownSequence =
        before.queue.find((entry) => entry.athleteId === id)?.sequence ?? Infinity;
      return stillWaiting.some(({ sequence }) => sequence < ownSequence);
    });
}

/** A lower capacity evicts nobody, so the limit is the highest count that the round allowed. */
function getBookingLimit(before, operations, practiceIndex) {
  const capacities = operations
    .filter(
      (operation) =>
        operation.type === 'changeCapacity' && operation.practiceIndex <= practiceIndex,
    )
    .map((operation) => operation.capacity);
  return Math.max(before.bookedIds.length, before.capacity, ...capacities);
}

test('concurrent changes never overbook, skip the line or deadlock', async ({ club }) => {
  const coach = await club.addUser({ role: 'coach' });
  const users = await Promise.all(Array.from({ length: USER_COUNT }, () => club.addUser()));
  const series = { ...PRACTICE_FIELDS, capacity: 4, weeks: DATES.length };
  const practiceIds = (await coach.call('createPractice', series)).practices.map(({ id }) => id);
  const readPractices = () => Promise.all(practiceIds.map((id) => readPractice(club, id)));
  let promotionCount = 0;

  for (let round = 0; round < ROUND_COUNT; round++) {
    const operations = fc.sample(operationArbitrary, {
      seed: SEED + round,
      numRuns: OPERATIONS_PER_ROUND,
      unbiased: true,
    });
    const practicesBefore = await readPractices();

    const results = await Promise.allSettled(
      operations.map((operation) => runOperation({ coach, users, practiceIds }, operation)),
    );

    // PostgreSQL ends a deadlock by failing one transaction, which the server answers with a 500.
    expect(results.filter(({ reason }) => reason && !(reason.status < 500))).toEqual([]);
    for (const [index, after] of (await readPractices()).entries()) {
      const before = practicesBefore[index];
      const waitingDespiteRoom = after.bookedIds.length < after.capacity ? after.queue : [];
      expect(after.bookedIds.length).toBeLessThanOrEqual(
        getBookingLimit(before, operations, index),
      );
      expect(listBookedOutOfTurn(before, after)).toEqual([]);
      expect(waitingDespiteRoom).toEqual([]);
      promotionCount += before.queue.filter(({ athleteId }) =>
        after.bookedIds.includes(athleteId),
      ).length;
    }

    for (const { type, userIndex } of operations) {
      if (type === 'deleteAccount') users[userIndex] = await club.addUser();
    }
  }
  expect(promotionCount).toBeGreaterThan(0);
});
