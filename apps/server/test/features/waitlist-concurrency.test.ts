import fc from 'fast-check';
import { expect } from 'vitest';
import { insertGuardianship } from '../../dev/factories';
import { bookPractice, cancelBooking, joinWaitlist } from '../support/booking-actions';
import { test } from '../support/fixtures';
import { PRACTICE_FIELDS } from '../support/test-club';

const SEED = 20270309;
const ROUND_COUNT = 12;
const OPERATIONS_PER_ROUND = 60;
const USER_COUNT = 16;
const PROGRAMS = ['adult', 'youth'] as const;
const DATES = ['2027-03-09', '2027-03-16'];

const operationArbitrary = fc.record({
  type: fc.oneof(
    { weight: 12, arbitrary: fc.constant('bookOrJoin') },
    { weight: 6, arbitrary: fc.constant('cancel') },
    { weight: 1, arbitrary: fc.constant('leaveWaitlist') },
    { weight: 1, arbitrary: fc.constant('changeCapacity') },
    { weight: 1, arbitrary: fc.constant('deleteAccount') },
  ),
  userIndex: fc.nat(USER_COUNT - 1),
  isSecondGuardian: fc.boolean(),
  program: fc.constantFrom(...PROGRAMS),
  date: fc.constantFrom(...DATES),
  capacity: fc.integer({ min: 2, max: 6 }),
});

/** The child at `index` has the users at `index` and `index + 1` as guardians, so families overlap. */
function getGuardians(users, index) {
  return [users[index], users[(index + 1) % USER_COUNT]];
}

/** Creates each child that does not exist, and links each guardian who is not linked. */
async function completeFamilies(club, users, childIds) {
  for (const index of users.keys()) {
    const guardianIds = getGuardians(users, index).map((user) => user.id);
    const links = await club.db
      .selectFrom('guardianships')
      .select('guardian_id')
      .where('athlete_id', '=', childIds[index] ?? null)
      .execute();
    if (links.length === guardianIds.length) continue;
    if (links.length === 0) childIds[index] = await club.addChild(users[index]);

    const linkedId = links[0]?.guardian_id ?? users[index].id;
    await insertGuardianship(club.getContext(), {
      athleteId: childIds[index],
      guardianId: guardianIds.find((id) => id !== linkedId),
      isPrimary: false,
    });
  }
}

async function addSeries(coach, program) {
  const series = { ...PRACTICE_FIELDS, program, capacity: 4, weeks: DATES.length };
  const { practices } = await coach.call('createPractice', series);
  return practices.map(({ id }, index) => ({ id, program, date: DATES[index] }));
}

function runOperation({ coach, users, childIds, practices }, operation) {
  const { type, userIndex, isSecondGuardian, program, date, capacity } = operation;
  const user = users[userIndex];
  const childId = childIds.at(isSecondGuardian ? userIndex - 1 : userIndex);
  const athleteId = program === 'youth' ? childId : user.athleteId;
  const practiceId = practices.find((each) => each.program === program && each.date === date).id;
  switch (type) {
    case 'bookOrJoin':
      return bookPractice(user, practiceId, athleteId).catch((error) =>
        error.code === 'practiceFull'
          ? joinWaitlist(user, practiceId, athleteId)
          : Promise.reject(error),
      );
    case 'cancel':
      return cancelBooking(user, practiceId, athleteId);
    case 'leaveWaitlist':
      return user.call('leaveWaitlist', { practiceId, athleteId });
    case 'changeCapacity':
      return coach.call('updatePractice', {
        ...PRACTICE_FIELDS,
        practiceId,
        program,
        date,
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
function getBookingLimit(before, operations, { program, date }) {
  const capacities = operations
    .filter((operation) => operation.type === 'changeCapacity')
    .filter((operation) => operation.program === program && operation.date <= date)
    .map((operation) => operation.capacity);
  return Math.max(before.bookedIds.length, before.capacity, ...capacities);
}

test('concurrent changes never overbook, skip the line or deadlock', async ({ club }) => {
  const coach = await club.addUser({ role: 'coach' });
  const users = await Promise.all(Array.from({ length: USER_COUNT }, () => club.addUser()));
  const childIds: string[] = [];
  const practices = [...(await addSeries(coach, 'adult')), ...(await addSeries(coach, 'youth'))];
  const readPractices = () => Promise.all(practices.map(({ id }) => readPractice(club, id)));
  const promotionCounts = { adult: 0, youth: 0 };

  for (let round = 0; round < ROUND_COUNT; round++) {
    await completeFamilies(club, users, childIds);
    const operations = fc.sample(operationArbitrary, {
      seed: SEED + round,
      numRuns: OPERATIONS_PER_ROUND,
      unbiased: true,
    });
    const practicesBefore = await readPractices();

    const results = await Promise.allSettled(
      operations.map((operation) => runOperation({ coach, users, childIds, practices }, operation)),
    );

    // PostgreSQL ends a deadlock by failing one transaction, which the server answers with a 500.
    expect(results.filter(({ reason }) => reason && !(reason.status < 500))).toEqual([]);
    for (const [index, after] of (await readPractices()).entries()) {
      const before = practicesBefore[index];
      const waitingDespiteRoom = after.bookedIds.length < after.capacity ? after.queue : [];
      expect(after.bookedIds.length).toBeLessThanOrEqual(
        getBookingLimit(before, operations, practices[index]),
      );
      expect(listBookedOutOfTurn(before, after)).toEqual([]);
      expect(waitingDespiteRoom).toEqual([]);
      promotionCounts[practices[index].program] += before.queue.filter(({ athleteId }) =>
        after.bookedIds.includes(athleteId),
      ).length;
    }

    for (const { type, userIndex } of operations) {
      if (type === 'deleteAccount') users[userIndex] = await club.addUser();
    }
  }
  expect(promotionCounts.adult).toBeGreaterThan(0);
  expect(promotionCounts.youth).toBeGreaterThan(0);
});
