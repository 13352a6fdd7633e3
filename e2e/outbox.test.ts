import { ApiError, createOfflineError, createTimeoutError } from '@runclub/contract/errors';
import { markNoShowsJob } from '@runclub/server/src/features/attendance/mark-no-shows-job';
import { getPracticeInstant } from '@runclub/server/test/support/coached-practice';
import { test } from '@runclub/server/test/support/fixtures';
import type { TestUser } from '@runclub/server/test/support/test-club';
import fc from 'fast-check';
import { expect } from 'vitest';
import { Outbox } from '../apps/mobile/src/features/attendance/outbox';
import { createOutboxStore } from '../apps/mobile/src/features/attendance/outbox-store';

const NETWORK_STATES = ['online', 'offline', 'serverDown', 'replyLost', 'requestDelayed'] as const;

/** The app's own outbox, with storage that survives restarts and a network that the test controls. */
function createPhone(coach: TestUser) {
  const items = new Map<string, string>();
  const storage = {
    getAllKeys: async () => [...items.keys()],
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };

  async function send({ name, input }) {
    const { network } = phone;
    if (network === 'offline') throw createOfflineError();
    if (network === 'serverDown') throw new ApiError(503, { code: 'unavailable', message: 'Down' });
    if (network === 'requestDelayed') phone.delayedRequests.push(() => coach.call(name, input));
    else await coach.call(name, input);
    if (network !== 'online') throw createTimeoutError();
  }

  const phone = {
    network: 'online',
    outbox: null as Outbox | null,
    /** Requests that timed out on the phone, and reach the server after all others. */
    delayedRequests: [],
    errors: [],
    restart() {
      const recordError = (error) => phone.errors.push(error);
      const store = createOutboxStore(storage, coach.id, recordError);
      phone.outbox?.pause();
      phone.outbox = new Outbox({ store, send, onRefusal: recordError, onDrained() {} });
      return phone.outbox.resume();
    },
  };
  return phone;
}

const stepArbitrary = fc.record({
  action: fc.constantFrom('tick', 'untick', 'retry', 'restart', 'runNoShowJob'),
  network: fc.constantFrom(...NETWORK_STATES),
  phoneIndex: fc.nat(1),
  athleteIndex: fc.nat(2),
  elapsedMin: fc.integer({ min: 1, max: 40 }),
});

test('through outages, retries and restarts, two coaches end on each athlete’s latest tap', async ({
  club,
}) => {
  const coaches = [await club.addUser({ role: 'coach' }), await club.addUser({ role: 'coach' })];
  const bookedUsers = [await club.addUser(), await club.addUser()];
  const walkIn = await club.addUser();
  const athleteIds = [...bookedUsers, walkIn].map(({ athleteId }) => athleteId);

  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 30, size: 'max' }),
    async (steps) => {
      club.clock.set(getPracticeInstant('17:55'));
      const practiceId = await club.addPractice();
      for (const user of bookedUsers)
        await user.call('book', { practiceId, athleteId: user.athleteId });
      const phones = coaches.map(createPhone);
      await Promise.all(phones.map((phone) => phone.restart()));
      const latestTaps = new Map<string, boolean>();

      for (const { action, network, phoneIndex, athleteIndex, elapsedMin } of steps) {
        const phone = phones[phoneIndex];
        phone.network = network;
        club.clock.advance({ minutes: elapsedMin });
        if (action === 'retry') await phone.outbox.resume();
        else if (action === 'restart') await phone.restart();
        else if (action === 'runNoShowJob') await markNoShowsJob.run(club.getContext());
        else {
          const at = club.clock.getNow().toISOString();
          const input = {
            practiceId,
            athleteId: athleteIds[athleteIndex],
            attended: action === 'tick',
            at,
          };
          latestTaps.set(input.athleteId, input.attended);
          await phone.outbox.add({ name: 'checkIn', input });
        }
      }

      for (const phone of phones) phone.network = 'online';
      await Promise.all(phones.map(({ outbox }) => outbox.resume()));
      await Promise.all(
        phones.flatMap(({ delayedRequests }) => delayedRequests).map((deliver) => deliver()),
      );

      const { entries } = await coaches[0].call('roster', { practiceId });
      const attendedIds = entries
        .filter(({ status }) => status === 'attended')
        .map(({ athleteId }) => athleteId);
      expect(attendedIds).toEqual(athleteIds.filter((athleteId) => latestTaps.get(athleteId)));
      expect(phones.flatMap(({ outbox, errors }) => [...outbox.getItems(), ...errors])).toEqual([]);
    },
  );

  await fc.assert(property, { seed: 20270309, numRuns: 30 });
});
