import { describe, expect } from 'vitest';
import { test } from '../support/admin-fixture';
import {
  addPayer,
  CASH,
  completeCheckout,
  getMembership,
  openCheckout,
  payMembership,
  PRICES,
  recordCashPayment,
  runRenewals,
} from '../support/billing';
import { bookPractice, listNotices } from '../support/booking-actions';

const ACTIVE = { plan: 'full', status: 'active', renewsOn: '2027-03-05' };

describe('prices', () => {
  test('are stored in the minor unit, and an empty one is no price', async ({ admin }) => {
    const full = { amount: '12,50', periodMonths: 12 };
    const youth = { amount: '', periodMonths: 1 };
    await admin.call('setPrices', { currency: 'EUR', full, youth });
    expect((await admin.call('getPrices', {})).prices).toEqual([
      { plan: 'full', amount: 1250, currency: 'EUR', periodMonths: 12 },
    ]);
  });

  test('must fit the currency', async ({ admin }) => {
    const input = { ...PRICES, currency: 'JPY', full: { amount: '30.50', periodMonths: 1 } };
    await expect(admin.call('setPrices', input)).rejects.toMatchObject({
      fields: { 'full.amount': 'Enter a plain amount, like 30 or 1200' },
    });
  });

  test('are previewed with the number of members who fall due', async ({ club, admin }) => {
    await club.addUser({ renewsOn: '2027-03-01' });
    await club.addUnclaimedMember({ renewsOn: '2026-11-01' });
    await club.addUser({ renewsOn: '2027-03-02' });
    await club.addUser({ renewsOn: '2027-02-01', status: 'paused' });
    await club.addUser({ renewsOn: '2027-02-01', plan: 'youth' });
    const input = { ...PRICES, youth: { amount: '', periodMonths: 1 } };
    expect(await admin.call('previewPrices', input)).toEqual({
      dueCount: 2,
      chargeCount: 0,
    });
  });

  test('make nobody due until they are set', async ({ club, admin }) => {
    const user = await club.addUser({ renewsOn: '2026-11-01' });
    await runRenewals(club);
    expect((await getMembership(user)).status).toBe('active');

    await admin.call('setPrices', PRICES);
    await club.runQueuedJobs();
    expect((await getMembership(user)).status).toBe('pastDue');
  });

  test.for([
    ['30', 1],
    ['35', 2],
  ])(
    'saved as %s after a reminder of 30 make %i reminders',
    async ([amount, count], { club, admin }) => {
      const payer = await addPayer(club, ACTIVE);
      await runRenewals(club);
      await admin.call('setPrices', { ...PRICES, full: { amount, periodMonths: 1 } });
      await runRenewals(club);
      expect(await listNotices(payer)).toHaveLength(count);
    },
  );

  test('that are removed make only that plan’s past-due members active', async ({
    club,
    admin,
  }) => {
    const adult = await addPayer(club, { renewsOn: '2027-03-01' });
    const parent = await addPayer(club, { renewsOn: '2027-03-01', plan: 'youth' });
    await runRenewals(club);

    await admin.call('setPrices', { ...PRICES, full: { amount: '', periodMonths: 1 } });
    await club.runQueuedJobs();

    expect((await getMembership(adult)).status).toBe('active');
    expect((await getMembership(parent)).status).toBe('pastDue');
  });

  test('that never existed leave a member whom an admin marked past due', async ({
    club,
    admin,
  }) => {
    const user = await club.addUser({ status: 'pastDue', renewsOn: '2027-02-20' });
    await admin.call('setPrices', { ...PRICES, full: { amount: '', periodMonths: 1 } });
    await club.runQueuedJobs();
    expect((await getMembership(user)).status).toBe('pastDue');
  });

  test('do not change what an open checkout buys', async ({ club, admin }) => {
    const payer = await addPayer(club);
    const paymentId = await openCheckout(payer);
    await admin.call('setPrices', { ...PRICES, full: { amount: '300', periodMonths: 12 } });
    await completeCheckout(club, paymentId);
    expect((await getMembership(payer)).renewsOn).toBe('2027-04-01');
  });
});

describe('editing a membership', () => {
  test('logs each difference under the admin', async ({ club, admin }) => {
    const { id: memberId } = await club.addUser({ status: 'paused' });
    await admin.call('editMembership', { memberId, ...ACTIVE });
    const log = await club.db.selectFrom('admin_log').select(['actor_id', 'description']).execute();
    expect(log).toEqual([
      {
        actor_id: admin.id,
        description:
          'Status changed from Paused to Active. Renewal date changed from none to Fri 5 Mar 2027',
      },
    ]);
  });

  test('creates one for someone who has none', async ({ club, admin }) => {
    const user = await club.addUser({ plan: null });
    await admin.call('editMembership', { memberId: user.id, revision: 0, ...ACTIVE });
    expect(await getMembership(user)).toMatchObject(ACTIVE);
  });

  test('refuses a status that does not fit the plan', async ({ club, admin }) => {
    const input = { ...ACTIVE, memberId: (await club.addUser()).id, plan: 'trial' };
    await expect(admin.call('editMembership', input)).rejects.toMatchObject({
      fields: { status: 'Choose a status that fits the plan' },
    });
  });

  test('grants a second trial with a week of its own', async ({ club, admin }) => {
    const user = await club.addUser({ plan: 'trial' });
    await bookPractice(user, await club.addPractice());
    await runRenewals(club, '2027-05-10');

    const input = { memberId: user.id, plan: 'trial', status: 'trial', renewsOn: null };
    await admin.call('editMembership', input);
    await runRenewals(club);
    await bookPractice(user, await club.addPractice({ date: '2027-05-11' }));

    expect((await getMembership(user)).trialEndsOn).toBe('2027-05-17');
  });

  test('from a stale form cannot take back a period paid since', async ({ club, admin }) => {
    const payer = await addPayer(club, ACTIVE);
    const { revision } = await getMembership(payer);
    await payMembership(club, payer);
    await expect(
      admin.call('editMembership', { memberId: payer.id, revision, ...ACTIVE }),
    ).rejects.toMatchObject({ code: 'membershipChanged' });
  });
});

describe('recording a payment', () => {
  test('buys a period, also on a plan without a price', async ({ club, admin }) => {
    const user = await club.addUser({ status: 'pastDue', renewsOn: '2027-02-20' });
    await admin.call('recordPayment', { memberId: user.id, ...CASH });
    expect(await user.call('getBilling')).toMatchObject({
      membership: { status: 'active', renewsOn: '2027-05-20' },
      payments: [{ kind: 'cash', amount: 8000 }],
    });
  });

  test.for(['full', null])(
    'twice from one form counts once (plan %s)',
    async (plan, { club, admin }) => {
      const user = await club.addUser({ plan });
      const input = { memberId: user.id, revision: 0, ...CASH };
      await Promise.allSettled([
        admin.call('recordPayment', input),
        admin.call('recordPayment', input),
      ]);
      expect((await getMembership(user)).renewsOn).toBe('2027-06-01');
    },
  );

  test('closes the member’s open checkout', async ({ club, admin }) => {
    const payer = await addPayer(club);
    const paymentId = await openCheckout(payer);
    await admin.call('recordPayment', { memberId: payer.id, ...CASH });
    expect(await club.payments.getCheckout(paymentId)).toEqual({ status: 'refused' });
  });

  test('is refused while the bank is processing another', async ({ club, admin }) => {
    const payer = await addPayer(club);
    await payMembership(club, payer, 'processing');
    await expect(
      admin.call('recordPayment', { memberId: payer.id, ...CASH }),
    ).rejects.toMatchObject({ code: 'paymentInProgress' });
  });
});

describe('undoing a recorded payment', () => {
  test.for([
    { renewsOn: '2027-03-31' },
    { status: 'pastDue', renewsOn: '2027-02-20' },
    { status: 'cancelled', plan: 'youth' },
    { plan: null },
  ])('restores the billing of %o', async (fields, { club, admin }) => {
    const user = await club.addUser(fields);
    const before = await getMembership(user);
    await admin.call('undoPayment', await recordCashPayment(admin, user.id));
    expect(await user.call('getBilling')).toEqual({
      membership: before && { ...before, revision: expect.any(Number) },
      payments: [],
    });
  });

  test('grants no second trial week', async ({ club, admin }) => {
    const user = await club.addUser({ plan: 'trial' });
    await bookPractice(user, await club.addPractice({ date: '2027-03-08' }));
    await admin.call('undoPayment', await recordCashPayment(admin, user.id));
    expect((await getMembership(user)).trialEndsOn).toBe('2027-03-14');
  });

  test('twice at once takes back one of two periods', async ({ club, admin }) => {
    const user = await club.addUser();
    await recordCashPayment(admin, user.id);
    const input = await recordCashPayment(admin, user.id);
    await Promise.allSettled([admin.call('undoPayment', input), admin.call('undoPayment', input)]);
    expect((await getMembership(user)).renewsOn).toBe('2027-06-01');
  });

  test('keeps a later edit', async ({ club, admin }) => {
    const user = await club.addUser();
    const input = await recordCashPayment(admin, user.id);
    await admin.call('editMembership', { memberId: user.id, ...ACTIVE });
    await admin.call('undoPayment', input);
    expect(await user.call('getBilling')).toMatchObject({ membership: ACTIVE, payments: [] });
  });

  test('is refused for an online payment', async ({ club, admin }) => {
    const payer = await addPayer(club);
    const paymentId = await openCheckout(payer);
    await completeCheckout(club, paymentId);
    await expect(
      admin.call('undoPayment', { memberId: payer.id, paymentId }),
    ).rejects.toMatchObject({ code: 'undoUnavailable' });
  });
});
