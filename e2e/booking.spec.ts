import { expect } from '@playwright/test';
import {
  addBookedUser,
  addWaitingUser,
  cancelBooking,
} from '@runclub/server/test/support/booking-actions';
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

test('offline, a practice known only from the schedule still shows Book', async ({
  page,
  context,
  club,
}) => {
  await club.addPractice();
  await openAs(page, await club.addUser(), '/schedule');
  await page.getByRole('button', { name: /Track night/ }).waitFor();

  await context.setOffline(true);
  await clickButton(page, /Track night/);
  await clickButton(page, 'Book');

  await expect(getVisibleText(page, "You're offline — try again when connected.")).toBeVisible();
});

test('acceptance 7: booking per athlete', async ({ page, club }) => {
  const parent = await club.addUser({ plan: 'youth' });
  const athleteId = await club.addChild(parent, { name: 'Mia Lund' });
  await club.addChild(parent, { name: 'Leo Lund', birthDate: '2018-02-01' });
  const practiceId = await club.addPractice({ program: 'youth' });
  await openAs(page, parent, `/practices/${practiceId}`);

  await page.getByRole('switch', { name: 'Mia Lund' }).click();
  await expect(getVisibleText(page, 'Mia is booked')).toBeVisible();

  const coach = await club.addUser({ role: 'coach' });
  const { entries } = await coach.call('roster', { practiceId });
  expect(entries).toMatchObject([{ athleteId, status: 'booked' }]);
});

test('a youth practice leads a member without children to Family', async ({ page, club }) => {
  const practiceId = await club.addPractice({ program: 'youth' });
  await openAs(page, await club.addUser(), `/practices/${practiceId}`);

  await clickButton(page, /Add your child to book/);

  await expect(page).toHaveURL('/family');
});

test('a practice leads a past-due member to Membership', async ({ page, club }) => {
  await openAs(
    page,
    await club.addUser({ status: 'pastDue' }),
    `/practices/${await club.addPractice()}`,
  );

  await clickButton(page, 'Pay in Membership');

  await expect(page).toHaveURL('/membership');
});

test('a trial member is warned, joins the waitlist and gets the freed spot', async ({
  page,
  club,
}) => {
  const practiceId = await club.addPractice({ capacity: 1 });
  const holder = await addBookedUser(club, practiceId);
  await openAs(page, await club.addUser({ plan: 'trial' }), `/practices/${practiceId}`);

  await clickButton(page, 'Book');
  await expect(page.getByRole('dialog')).toContainText('would start your trial week');
  await clickButton(page, 'Join waitlist');
  await expect(getVisibleText(page, 'No. 1 on the waitlist')).toBeVisible();
  await cancelBooking(holder, practiceId);
  await page.reload();

  await expect(getVisibleText(page, 'You have a spot.')).toBeVisible();
});

test('a coach sees who is waiting', async ({ page, club }) => {
  const practiceId = await club.addPractice({ capacity: 1 });
  await addBookedUser(club, practiceId);
  await addWaitingUser(club, practiceId, { name: 'Ana Ruiz' });
  await openAs(page, await club.addUser({ role: 'coach' }), `/practices/${practiceId}`);

  await clickButton(page, 'Waitlist 1 waiting');

  await expect(getVisibleText(page, 'Ana Ruiz')).toBeVisible();
});

test('booking the series says which week could not be booked, and why', async ({ page, club }) => {
  const practiceId = await club.addPractice({ weeks: 3, capacity: 1 });
  await addBookedUser(club, practiceId);
  await openAs(page, await club.addUser(), `/practices/${practiceId}`);

  await clickButton(page, /Book the series/);

  await expect(page.getByRole('dialog', { name: '2 of 3 booked' })).toContainText(
    /Tue 9 Mar\s*Practice full/,
  );
});
