import { expect, type Page } from '@playwright/test';
import {
  addPayer,
  getMembership,
  runRenewals,
  saveCard,
} from '@runclub/server/test/support/billing';
import { clickButton, expectAccessible, getVisibleText, openAs } from './support/actions';
import { test } from './support/fixtures';

/** Goes from our payment page through the local provider's, and back to the app. */
async function completePaymentPages(page: Page, outcome: string) {
  await page.getByRole('link', { name: 'Continue to secure payment' }).click();
  await clickButton(page, outcome);
  await page.getByRole('link', { name: 'Back to the app' }).click();
}

test('a trial member pays and becomes active', async ({ page, club }) => {
  await openAs(page, await addPayer(club, { plan: 'trial' }));

  await clickButton(page, 'See plans');
  await clickButton(page, 'Pay $30.00');
  await completePaymentPages(page, 'Succeed');

  await expect(getVisibleText(page, /^Active$/)).toBeVisible();
  await expect(getVisibleText(page, /^Thu 1 Apr 2027$/)).toBeVisible();
  await expect(getVisibleText(page, 'Full · 1 month · Online')).toBeVisible();
  await expectAccessible(page);
});

test('a refused payment shows a banner and leaves the status', async ({ page, club }) => {
  await openAs(page, await addPayer(club, { status: 'paused' }), '/membership');

  await clickButton(page, 'Resume for $30.00');
  await completePaymentPages(page, 'Refuse');

  await expect(getVisibleText(page, /wasn’t completed/)).toBeVisible();
  await expect(getVisibleText(page, /^Paused$/)).toBeVisible();
});

test('a failed renewal blocks booking until it is paid', async ({ page, club }) => {
  const payer = await addPayer(club, { renewsOn: '2027-03-05' });
  const practicePath = `/practices/${await club.addPractice()}`;
  await saveCard(club, payer, 'declining');
  await runRenewals(club, '2027-03-05');
  await openAs(page, payer, practicePath);
  await expect(page.getByRole('button', { name: 'Book', exact: true })).toBeDisabled();

  await page.goto('/membership');
  await clickButton(page, 'Pay $30.00');
  await completePaymentPages(page, 'Succeed');
  await page.goto(practicePath);
  await clickButton(page, 'Book');

  await expect(getVisibleText(page, 'You’re booked')).toBeVisible();
});

for (const [label, pendingText, statusText] of [
  ['Pause membership', 'Pauses on', /^Paused$/],
  ['Cancel membership', 'Ends on', /^Cancelled$/],
] as const) {
  test(`${label} applies on the renewal date and not before`, async ({ page, club }) => {
    const payer = await addPayer(club, { renewsOn: '2027-03-05' });
    await openAs(page, payer, '/membership');

    await clickButton(page, label);
    await clickButton(page.getByRole('dialog'), label);
    await expect(getVisibleText(page, pendingText)).toBeVisible();
    await runRenewals(club, '2027-03-04');
    expect((await getMembership(payer)).status).toBe('active');

    await runRenewals(club, '2027-03-05');
    await page.reload();
    await expect(getVisibleText(page, statusText)).toBeVisible();
  });
}

test('an admin is told who falls due before a price is saved', async ({ page, club }) => {
  const admin = await club.addUser({ role: 'admin' });
  await club.addUnclaimedMember({ renewsOn: '2027-02-01' });
  await openAs(page, admin, '/admin/prices');

  await clickButton(page, /Currency/);
  await page.getByRole('radio', { name: 'EUR' }).click();
  await page.getByLabel('Full price in EUR').fill('12,50');
  await clickButton(page, 'Save');
  await expect(getVisibleText(page, 'This makes 1 member due')).toBeVisible();
  await clickButton(page, 'Save prices');

  await expect(getVisibleText(page, 'Prices saved')).toBeVisible();
  expect((await admin.call('getPrices')).prices).toMatchObject([{ amount: 1250, currency: 'EUR' }]);
});

test('a cash payment reactivates a past-due member', async ({ page, club }) => {
  const payer = await addPayer(club, { status: 'pastDue', renewsOn: '2027-02-20' });
  await openAs(page, await club.addUser({ role: 'admin' }), `/admin/members/${payer.id}`);

  await clickButton(page, /Record a payment/);
  await clickButton(page, 'Record payment');

  await expect(getVisibleText(page, 'Full · 1 month · Cash')).toBeVisible();
  expect(await getMembership(payer)).toMatchObject({ status: 'active', renewsOn: '2027-03-20' });
});
