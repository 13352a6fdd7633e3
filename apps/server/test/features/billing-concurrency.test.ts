import fc from 'fast-check';
import { describe, expect, vi } from 'vitest';
import {
  addPayer,
  completeCheckout,
  getMembership,
  openCheckout,
  payMembership,
  runRenewals,
  saveCard,
} from '../support/billing';
import { test } from '../support/fixtures';

/** A member with a saved card whose renewal date is today, 1 March. */
async function addDuePayer(club, card?) {
  const payer = await addPayer(club, { renewsOn: '2027-03-01' });
  await saveCard(club, payer, card);
  return payer;
}

/** Makes the provider take the next charge and lose its reply. */
function dropNextChargeReply({ payments }) {
  const { createCharge } = Object.getPrototypeOf(payments);
  vi.spyOn(payments, 'createCharge').mockImplementationOnce(async (request) => {
    await createCharge.call(payments, request);
    throw new Error('ETIMEDOUT');
  });
}

describe('a second checkout', () => {
  test('makes the first unpayable', async ({ club }) => {
    const payer = await addPayer(club);
    const firstId = await openCheckout(payer);
    await openCheckout(payer);
    expect(club.payments.completeCheckout(firstId, 'succeeded').status).toBe('refused');
  });

  test('is refused if the first was paid and its callback is late', async ({ club }) => {
    const payer = await addPayer(club);
    club.payments.completeCheckout(await openCheckout(payer), 'succeeded');
    await expect(openCheckout(payer)).rejects.toMatchObject({ code: 'membershipChanged' });
    expect((await getMembership(payer)).renewsOn).toBe('2027-04-01');
  });

  test('opened at the same time leaves one payable page', async ({ club }) => {
    const payer = await addPayer(club);
    const results = await Promise.allSettled([1, 2, 3].map(() => openCheckout(payer)));
    const statuses = results.map(({ value }) => club.payments.checkouts.get(value)?.result.status);
    expect(statuses.filter((status) => status === 'open')).toHaveLength(1);
  });
});

describe('the renewal job', () => {
  test('charges once when several servers run it at once', async ({ club }) => {
    const payer = await addDuePayer(club);
    await Promise.all([1, 2, 3].map(() => runRenewals(club)));
    expect(club.payments.charges.size).toBe(1);
    expect((await getMembership(payer)).renewsOn).toBe('2027-04-01');
  });

  test('closes an open checkout before it charges', async ({ club }) => {
    const payer = await addDuePayer(club);
    const paymentId = await openCheckout(payer);
    await runRenewals(club);
    await completeCheckout(club, paymentId);
    expect((await payer.call('getBilling')).payments).toMatchObject([{ kind: 'renewal' }]);
  });

  test('does not charge if the checkout was paid and its callback is late', async ({ club }) => {
    const payer = await addDuePayer(club);
    club.payments.completeCheckout(await openCheckout(payer), 'succeeded');
    await runRenewals(club);
    expect((await payer.call('getBilling')).payments).toMatchObject([{ kind: 'checkout' }]);
  });

  test('waits for a payment that the bank is processing', async ({ club }) => {
    const payer = await addDuePayer(club);
    await payMembership(club, payer, 'processing');
    await runRenewals(club, '2027-03-04');
    expect(club.payments.charges.size).toBe(0);
    expect((await getMembership(payer)).status).toBe('active');
  });

  test('finds a charge whose reply was lost, and does not repeat it', async ({ club }) => {
    const payer = await addDuePayer(club);
    dropNextChargeReply(club);
    await runRenewals(club);
    await runRenewals(club);
    expect(club.payments.createCharge).toHaveBeenCalledOnce();
    expect((await getMembership(payer)).renewsOn).toBe('2027-04-01');
  });

  test('blocks a checkout while a charge’s outcome is unknown', async ({ club }) => {
    const payer = await addDuePayer(club);
    dropNextChargeReply(club);
    await runRenewals(club);
    await expect(openCheckout(payer)).rejects.toMatchObject({ code: 'paymentInProgress' });
  });

  test('carries on with other members after a failure', async ({ club }) => {
    await addDuePayer(club);
    await addDuePayer(club);
    dropNextChargeReply(club);
    await runRenewals(club);
    expect(club.payments.charges.size).toBe(2);
  });

  test('keeps the member active while the provider is unreachable', async ({ club }) => {
    const payer = await addDuePayer(club);
    club.payments.failure = new Error('ECONNREFUSED');
    await runRenewals(club);
    expect((await getMembership(payer)).status).toBe('active');
  });

  test('drops an unsent charge of a member who cancelled meanwhile', async ({ club }) => {
    const payer = await addDuePayer(club);
    club.payments.failure = new Error('ECONNREFUSED');
    await runRenewals(club);
    const { membershipId } = payer;
    await payer.call('requestMembershipChange', { membershipId, change: 'cancel' });

    club.payments.failure = null;
    await runRenewals(club);

    expect(club.payments.charges.size).toBe(0);
    expect((await getMembership(payer)).status).toBe('cancelled');
  });
});

describe('a callback', () => {
  test('of an old failure never undoes a success', async ({ club }) => {
    const payer = await addPayer(club, { renewsOn: '2027-03-01' });
    const paymentId = await openCheckout(payer);
    await completeCheckout(club, paymentId);
    club.clock.set('2027-04-01T14:00:00Z');
    await club.payments.sendCallback({ paymentId, result: { status: 'failed' } });
    expect((await getMembership(payer)).status).toBe('active');
  });

  test('of a success counts after one of a failure', async ({ club }) => {
    const payer = await addPayer(club, { renewsOn: '2027-03-01' });
    const paymentId = await openCheckout(payer);
    await club.payments.sendCallback({ paymentId, result: { status: 'failed' } });
    await completeCheckout(club, paymentId);
    expect(await getMembership(payer)).toMatchObject({ status: 'active', renewsOn: '2027-04-01' });
  });
});

describe('with payment events repeated, reordered and concurrent', () => {
  const index = fc.nat(10);
  const action = fc.oneof(
    fc.record({ type: fc.constantFrom('open', 'open', 'renew', 'renewWithLostReply') }),
    fc.record({
      type: fc.constant('complete'),
      status: fc.constantFrom('succeeded', 'succeeded', 'processing', 'failed', 'refused'),
    }),
    fc.record({ type: fc.constant('deliver'), index }),
  );
  const batches = fc.array(fc.array(action, { minLength: 1, maxLength: 3 }), {
    minLength: 4,
    maxLength: 7,
  });

  function createScenario(club, payer) {
    const checkoutIds = [];
    const events = [];
    return {
      events,
      open: () =>
        openCheckout(payer).then(
          (paymentId) => checkoutIds.push(paymentId),
          (error) => expect(error.code).toBeOneOf(['paymentInProgress', 'membershipChanged']),
        ),
      /** The payer tries every page that they were ever given. */
      complete({ status }) {
        for (const paymentId of checkoutIds) {
          events.push({ paymentId, result: club.payments.completeCheckout(paymentId, status) });
        }
      },
      deliver: ({ index }) =>
        events.length > 0 && club.payments.sendCallback(events[index % events.length]),
      renew: () => runRenewals(club),
      renewWithLostReply() {
        dropNextChargeReply(club);
        return runRenewals(club);
      },
    };
  }

  /** The ids of the payments for which the provider took money. */
  function listCollectedIds({ checkouts, charges }) {
    return [...checkouts.values(), ...charges.values()]
      .filter(
        ({ request, result }) => result.status === 'succeeded' && request.kind !== 'methodUpdate',
      )
      .map(({ request }) => request.paymentId);
  }

  test('no period is charged or granted twice', async ({ club }) => {
    const card = fc.constantFrom('working', 'declining');
    const property = fc.asyncProperty(card, batches, async (savedCard, actionBatches) => {
      club.payments.checkouts.clear();
      club.payments.charges.clear();
      await club.db.deleteFrom('payments').execute();
      await club.db.deleteFrom('memberships').execute();
      const payer = await addDuePayer(club, savedCard);
      const scenario = createScenario(club, payer);

      for (const batch of actionBatches) {
        await Promise.all(batch.map((step) => scenario[step.type](step)));
      }
      vi.restoreAllMocks();
      const redeliveries = scenario.events.map((event) => club.payments.sendCallback(event));
      await Promise.all([...redeliveries, runRenewals(club)]);

      const { membership, payments } = await payer.call('getBilling');
      const receipts = payments.toReversed();
      const getMonthStart = (offset) => new Date(Date.UTC(2027, 2 + offset)).toJSON().slice(0, 10);
      expect(receipts.map(({ id }) => id).sort()).toEqual(listCollectedIds(club.payments).sort());
      expect(receipts.map(({ startsOn }) => startsOn)).toEqual(
        receipts.map((_, offset) => getMonthStart(offset)),
      );
      expect(membership.renewsOn).toBe(getMonthStart(receipts.length));
      // Only March was due, so any later period was bought by the member and not by the job.
      expect(receipts.slice(1).map(({ kind }) => kind)).not.toContain('renewal');
    });
    await fc.assert(property, { seed: 20270301, numRuns: 40 });
  });
});
