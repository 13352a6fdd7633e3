import { describe, expect } from 'vitest';
import {
  addPayer,
  completeCheckout,
  getMembership,
  openCheckout,
  payMembership,
  runRenewals,
  saveCard,
} from '../support/billing';
import { bookPractice, getBookingOption, listNotices } from '../support/booking-actions';
import { test } from '../support/fixtures';

const RENEWING = { renewsOn: '2027-03-05' };

function requestChange(payer, change) {
  return payer.call('requestMembershipChange', { membershipId: payer.membershipId, change });
}

function undoChange(payer) {
  return payer.call('undoMembershipChange', { membershipId: payer.membershipId });
}

async function fetchPage(club, path) {
  return (await fetch(`${club.url}/pay/${path}`)).text();
}

describe('a checkout', () => {
  test('starts on a page of our own that states the price', async ({ club }) => {
    const payer = await addPayer(club);
    const { url } = await payer.call('createPayment', { membershipId: payer.membershipId });
    expect(new URL(url).origin).toBe(club.url);
    expect(await (await fetch(url)).text()).toContain('Pay $30.00');
  });

  test('turns a trial into the chosen plan', async ({ club }) => {
    const payer = await addPayer(club, { plan: 'trial' });
    const { membershipId } = payer;
    const { url } = await payer.call('createPayment', { membershipId, plan: 'youth' });
    await completeCheckout(club, url.split('/').at(-1));
    expect(await payer.call('getBilling')).toMatchObject({
      membership: { plan: 'youth', status: 'active', renewsOn: '2027-06-01' },
      payments: [{ amount: 4500, currency: 'USD', paidOn: '2027-03-01' }],
    });
  });

  test('cannot switch the plan of a period that is paid for', async ({ club }) => {
    const payer = await addPayer(club, RENEWING);
    await expect(
      payer.call('createPayment', { membershipId: payer.membershipId, plan: 'youth' }),
    ).rejects.toMatchObject({ code: 'noPrice' });
  });

  test.for(['refused', 'failed'])('that is %s leaves a trial running', async (status, { club }) => {
    const payer = await addPayer(club, { plan: 'trial' });
    await payMembership(club, payer, status);
    expect(await getMembership(payer)).toMatchObject({ status: 'trial', attempt: { status } });
  });

  test('that fails for a due payment makes the membership past due', async ({ club }) => {
    const payer = await addPayer(club, { renewsOn: '2027-03-01' });
    await payMembership(club, payer, 'failed');
    expect((await getMembership(payer)).status).toBe('pastDue');
  });

  test('counts as soon as the member returns, before its callback', async ({ club }) => {
    const payer = await addPayer(club, { plan: 'trial' });
    const paymentId = await openCheckout(payer);
    club.payments.completeCheckout(paymentId, 'succeeded');
    expect(await fetchPage(club, paymentId)).toContain('Payment received');
    expect((await getMembership(payer)).status).toBe('active');
  });

  test('is closed at the provider when the member backs out', async ({ club }) => {
    const paymentId = await openCheckout(await addPayer(club));
    expect(await fetchPage(club, `${paymentId}/cancel`)).toContain('Payment not completed');
    expect(await club.payments.getCheckout(paymentId)).toEqual({ status: 'refused' });
  });

  test.for([
    [59, 'open'],
    [61, 'refused'],
  ])('left for %i minutes is %s', async ([minutes, status], { club }) => {
    const payer = await addPayer(club);
    await openCheckout(payer);
    club.clock.advance({ minutes });
    await runRenewals(club);
    expect((await getMembership(payer)).attempt.status).toBe(status);
  });

  test('is unavailable while the provider is unreachable', async ({ club }) => {
    club.payments.failure = new Error('ECONNREFUSED');
    await expect(openCheckout(await addPayer(club))).rejects.toThrow(
      'Payment is unavailable, try later',
    );
  });

  test('is unavailable without a provider', async ({ club }) => {
    club.getContext().ports.payments = null;
    await expect(openCheckout(await addPayer(club))).rejects.toThrow(
      'Payment is unavailable, try later',
    );
  });

  test('has no page under an invalid id', async ({ club }) => {
    expect((await fetch(`${club.url}/pay/nonsense`)).status).toBe(404);
  });

  test('shows markup in the club’s name as text', async ({ club }) => {
    await club.db.updateTable('club').set({ name: '<b>Harriers</b>' }).execute();
    const page = await fetchPage(club, await openCheckout(await addPayer(club)));
    expect(page).toContain('&lt;b&gt;Harriers');
  });

  test('that only saves a card buys no period', async ({ club }) => {
    const payer = await addPayer(club, RENEWING);
    await saveCard(club, payer);
    expect(await payer.call('getBilling')).toMatchObject({
      membership: { ...RENEWING, methodLabel: 'Visa 4242' },
      payments: [],
    });
  });
});

describe('a renewal', () => {
  test.for([
    ['2027-03-05T04:59:00Z', '2027-03-05'],
    ['2027-03-05T05:00:00Z', '2027-04-05'],
  ])('follows the club’s midnight: at %s the date is %s', async ([now, renewsOn], { club }) => {
    const payer = await addPayer(club, RENEWING);
    await saveCard(club, payer);
    club.clock.set(now);
    await runRenewals(club);
    expect(await getMembership(payer)).toMatchObject({ status: 'active', renewsOn });
  });

  test('returns to the 31st after a short month', async ({ club }) => {
    const payer = await addPayer(club, { renewsOn: '2027-03-31' });
    await saveCard(club, payer);
    await runRenewals(club, '2027-03-31');
    await runRenewals(club, '2027-04-30');
    expect((await getMembership(payer)).renewsOn).toBe('2027-05-31');
  });

  test('charges one period after a downtime of several', async ({ club }) => {
    await saveCard(club, await addPayer(club, RENEWING));
    await runRenewals(club, '2027-05-20');
    await runRenewals(club);
    expect(club.payments.charges.size).toBe(1);
  });

  test('that fails blocks new bookings', async ({ club }) => {
    const payer = await addPayer(club, RENEWING);
    await saveCard(club, payer, 'declining');
    await runRenewals(club, '2027-03-05');
    await expect(bookPractice(payer, await club.addPractice())).rejects.toMatchObject({
      code: 'paymentDue',
    });
  });

  test('that is past due keeps existing bookings', async ({ club }) => {
    const payer = await addPayer(club, RENEWING);
    const practiceId = await club.addPractice();
    await bookPractice(payer, practiceId);
    await runRenewals(club, '2027-03-05');
    expect((await getMembership(payer)).status).toBe('pastDue');
    expect((await getBookingOption(payer, practiceId)).status).toBe('booked');
  });

  test.for([
    ['2027-04-03', 'pastDue'],
    ['2027-04-04', 'expired'],
  ])('unpaid since 5 March is on %s %s', async ([date, status], { club }) => {
    const payer = await addPayer(club, RENEWING);
    await runRenewals(club, '2027-03-05');
    await runRenewals(club, date);
    expect((await getMembership(payer)).status).toBe(status);
  });

  test('is announced once', async ({ club }) => {
    const payer = await addPayer(club, RENEWING);
    await Promise.all([runRenewals(club), runRenewals(club)]);
    await runRenewals(club, '2027-03-02');
    expect(await listNotices(payer)).toMatchObject([
      { title: 'Your membership renews on Fri 5 Mar 2027' },
    ]);
  });

  test('is announced by mail to a member who has not claimed', async ({ club }) => {
    await addPayer(club);
    const { email } = await club.addUnclaimedMember(RENEWING);
    await runRenewals(club);
    await club.runQueuedJobs();
    expect(club.mailer.sent).toMatchObject([
      { to: email, text: expect.stringContaining('$30.00') },
    ]);
  });
});

describe.each([
  ['pause', 'paused'],
  ['cancel', 'cancelled'],
])('a request to %s', (change, status) => {
  test('stays pending until the renewal date', async ({ club }) => {
    const payer = await addPayer(club, RENEWING);
    await requestChange(payer, change);
    await runRenewals(club, '2027-03-04');
    expect(await getMembership(payer)).toMatchObject({ status: 'active', pendingChange: change });
  });

  test('applies on the renewal date instead of a charge', async ({ club }) => {
    const payer = await addPayer(club, RENEWING);
    await saveCard(club, payer);
    await requestChange(payer, change);
    await runRenewals(club, '2027-03-05');
    expect(await getMembership(payer)).toMatchObject({ status, pendingChange: null });
    expect(club.payments.charges.size).toBe(0);
  });

  test('applies at once with no renewal ahead', async ({ club }) => {
    const payer = await addPayer(club);
    await requestChange(payer, change);
    expect((await getMembership(payer)).status).toBe(status);
  });

  test('frees future bookings, with a notice', async ({ club }) => {
    const payer = await addPayer(club);
    const practiceId = await club.addPractice();
    await bookPractice(payer, practiceId);
    await requestChange(payer, change);
    expect((await getBookingOption(payer, practiceId)).status).toBe('cancelled');
    expect((await listNotices(payer))[0].body).toContain('We cancelled 1 upcoming booking');
  });

  test('can be undone while it is pending', async ({ club }) => {
    const payer = await addPayer(club, RENEWING);
    await requestChange(payer, change);
    await undoChange(payer);
    expect((await getMembership(payer)).pendingChange).toBeNull();
  });

  test('cannot be undone once it has applied', async ({ club }) => {
    const payer = await addPayer(club);
    await requestChange(payer, change);
    await expect(undoChange(payer)).rejects.toMatchObject({ code: 'changeApplied' });
  });
});

test('a cancellation removes the saved card, also at the provider', async ({ club }) => {
  const payer = await addPayer(club);
  await saveCard(club, payer);
  await requestChange(payer, 'cancel');
  await club.runQueuedJobs();
  expect((await getMembership(payer)).methodLabel).toBeNull();
  expect(club.payments.deletedCustomerRefs.size).toBe(1);
});

describe('a trial', () => {
  test.for([
    ['2027-03-15', 'trial'],
    ['2027-03-16', 'expired'],
  ])('started on 9 March is on %s %s', async ([date, status], { club }) => {
    const user = await club.addUser({ plan: 'trial' });
    await bookPractice(user, await club.addPractice());
    await runRenewals(club, date);
    expect((await getMembership(user)).status).toBe(status);
  });

  test.for([
    ['2027-04-29', 'trial'],
    ['2027-04-30', 'expired'],
  ])('claimed on 1 March and never started is on %s %s', async ([date, status], { club }) => {
    const user = await club.addUser({ plan: 'trial' });
    await runRenewals(club, date);
    expect((await getMembership(user)).status).toBe(status);
  });

  test('cannot be paused', async ({ club }) => {
    const payer = await addPayer(club, { plan: 'trial' });
    await expect(requestChange(payer, 'pause')).rejects.toMatchObject({
      code: 'changeUnavailable',
    });
  });
});
