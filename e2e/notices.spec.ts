import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { addBookedUser } from '@runclub/server/test/support/booking-actions';
import { clickButton, getVisibleText, openAs } from './support/actions';
import { test } from './support/fixtures';

async function addUserWithCancellation(club) {
  const practiceId = await club.addPractice();
  const user = await addBookedUser(club, practiceId);
  const coach = await club.addUser({ role: 'coach' });
  await coach.call('cancelPractice', { practiceId });
  return user;
}

test('without push, a banner reports a cancellation and opens the practice', async ({
  page,
  club,
}) => {
  await openAs(page, await addUserWithCancellation(club));

  await clickButton(page.getByRole('status', { name: 'New notification' }), /Practice cancelled/);

  await expect(getVisibleText(page, 'This practice was cancelled.')).toBeVisible();
});

test('a listed notice opens its screen and becomes read', async ({ page, club }) => {
  const user = await addUserWithCancellation(club);
  await openAs(page, user);

  await clickButton(page, 'Dismiss notification');
  await clickButton(page, 'Notifications, 1 new');
  await clickButton(page, /Practice cancelled/);

  await expect(getVisibleText(page, 'This practice was cancelled.')).toBeVisible();
  await expect.poll(() => user.call('getUnreadNotices')).toMatchObject({ unreadCount: 0 });
});

test('an announcement to a practice shows on a booked member’s Home', async ({
  page,
  otherPage,
  club,
}) => {
  const practiceId = await club.addPractice();
  const user = await addBookedUser(club, practiceId);
  await openAs(page, await club.addUser({ role: 'coach' }), `/practices/${practiceId}`);

  await clickButton(page, 'Announce to those booked');
  await page.getByLabel('Message').fill('Bring a light');
  await clickButton(page, 'Send');
  await expect(getVisibleText(page, 'Announcement sent')).toBeVisible();
  await openAs(otherPage, user);
  await clickButton(otherPage, 'Dismiss notification');

  await expect(getVisibleText(otherPage, 'Bring a light')).toBeVisible();
});

test('Copy address puts the calendar feed on the clipboard', async ({ page, club }) => {
  const user = await club.addUser();
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await openAs(page, user, '/profile/calendar');

  await clickButton(page, 'Copy address');

  const { url } = await user.call('getCalendarFeed');
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(url);
});

test('Add to calendar downloads the practice', async ({ page, club }) => {
  await openAs(page, await club.addUser(), `/practices/${await club.addPractice()}`);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    clickButton(page, 'Add to calendar'),
  ]);

  expect(await readFile(await download.path(), 'utf8')).toContain('DTSTART:20270309T230000Z');
});

test('resetting the calendar feed replaces its address', async ({ page, club }) => {
  await openAs(page, await addBookedUser(club, await club.addPractice()), '/profile/calendar');
  const address = getVisibleText(page, '/feeds/');
  const oldUrl = await address.innerText();

  await clickButton(page, /Reset address/);
  await clickButton(page.getByRole('dialog'), 'Reset address');
  await expect(address).not.toHaveText(oldUrl);

  expect(await (await fetch(await address.innerText())).text()).toContain('SUMMARY:Track night');
});
