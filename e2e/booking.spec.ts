import { expect } from '@playwright/test';
import { clickButton, getVisibleText, openAs, openTab } from './support/actions';
import { test } from './support/fixtures';

function listBookingStatuses(club) {
  return club.db.selectFrom('bookings').select('status').execute();
}

test('a member books in three taps from Home', async ({ page, club }) => {
  await club.addPractice();
  await openAs(page, await club.addUser());

  await openTab(page, 'Schedule');
  await clickButton(page, /Track night/);
  await clickButton(page, 'Book');

  await expect(getVisibleText(page, 'You’re booked')).toBeVisible();
  expect(await listBookingStatuses(club)).toEqual([{ status: 'booked' }]);
});

test('the schedule shows a cancellation after going back to it', async ({ page, club }) => {
  const user = await club.addUser();
  await user.call('book', {
    practiceId: await club.addPractice({ capacity: 20 }),
    athleteId: user.athleteId,
  });
  await openAs(page, user, '/schedule');

  await clickButton(page, /Track night.*Booked/);
  await clickButton(page, 'Cancel booking');
  await clickButton(page.getByRole('dialog'), 'Cancel booking');
  await expect(getVisibleText(page, 'Booking cancelled')).toBeVisible();
  await page.goBack();

  await expect(page.getByRole('button', { name: /Track night.*20 left/ })).toBeVisible();
});

test('acceptance 3: full practice', async ({ page, club }) => {
  const practiceId = await club.addPractice({ capacity: 2 });
  for (const user of [await club.addUser(), await club.addUser()]) {
    await user.call('book', { practiceId, athleteId: user.athleteId });
  }
  await openAs(page, await club.addUser(), `/practices/${practiceId}`);

  await clickButton(page, 'Book');

  await expect(getVisibleText(page, 'Practice full')).toBeVisible();
  expect(await listBookingStatuses(club)).toHaveLength(2);
});

test('acceptance 4: trial window', async ({ page, club }) => {
  const user = await club.addUser({ plan: 'trial' });
  await user.call('book', {
    practiceId: await club.addPractice({ date: '2027-03-08' }),
    athleteId: user.athleteId,
  });
  await club.addPractice({ title: 'This Tuesday', date: '2027-03-09' });
  await club.addPractice({ title: 'Next Tuesday', date: '2027-03-16' });
  await openAs(page, user, '/schedule');

  await clickButton(page, /This Tuesday/);
  await clickButton(page, 'Book');
  await expect(getVisibleText(page, 'You have a spot.')).toBeVisible();
  await page.goBack();
  await clickButton(page, /Next Tuesday/);

  await expect(getVisibleText(page, 'Your trial week ends on Sun 14 Mar 2027')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Book', exact: true })).toBeDisabled();
});

test('booking offline shows the offline message and is never sent later', async ({
  page,
  context,
  club,
}) => {
  await openAs(page, await club.addUser(), `/practices/${await club.addPractice()}`);
  await page.getByRole('button', { name: 'Book', exact: true }).waitFor();

  await context.setOffline(true);
  await clickButton(page, 'Book');
  await expect(getVisibleText(page, "You're offline — try again when connected.")).toBeVisible();
  await expect(getVisibleText(page, /^Offline · updated/)).toBeVisible();
  await context.setOffline(false);

  await expect(getVisibleText(page, /^Offline · updated/)).toBeHidden();
  expect(await listBookingStatuses(club)).toEqual([]);
});
