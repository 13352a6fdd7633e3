import { expect, type Page } from '@playwright/test';
import { markNoShowsJob } from '@runclub/server/src/features/attendance/mark-no-shows-job';
import {
  arrangeCoachedPractice,
  getPracticeInstant,
} from '@runclub/server/test/support/coached-practice';
import type { TestClub } from '@runclub/server/test/support/test-club';
import { clickButton, expectAccessible, getVisibleText, openAs, openTab } from './support/actions';
import { test } from './support/fixtures';
import { loseReplies, waitForOfflineSession } from './support/offline';

const NAMES = ['Ana Ruiz', 'Ben Okafor', 'Cleo Marsh'];

function getRow(page: Page, name: string) {
  return page.getByRole('checkbox', { name });
}

async function openSession(page: Page, club: TestClub) {
  const session = await arrangeCoachedPractice(club);
  for (const name of NAMES) await session.addBookedUser({ name, emergencyPhone: '212 555 0142' });
  await openAs(page, session.coach, '/coach');
  await expect(page.getByRole('heading', { name: '0 of 3 here' })).toBeVisible();
  return session;
}

async function checkEveryoneInWithoutSync(page: Page) {
  for (const name of NAMES) await getRow(page, name).click();
  await expect(getVisibleText(page, 'Waiting to sync')).toHaveCount(3);
}

async function expectEveryoneSynced(page: Page, session) {
  await expect.poll(session.listStatuses).toEqual(['attended', 'attended', 'attended']);
  await expect(getVisibleText(page, 'Waiting to sync')).toHaveCount(0);
  await expect(page.getByRole('heading', { name: '3 of 3 here' })).toBeVisible();
}

test('a check-in makes the booking attended and raises the report’s count', async ({
  page,
  club,
}) => {
  const { listStatuses } = await openSession(page, club);

  await getRow(page, 'Ben Okafor').click();

  await expect.poll(listStatuses).toEqual(['booked', 'attended', 'booked']);
  await expectAccessible(page);
  await openTab(page, 'Tools');
  await clickButton(page, /^Reports/);
  await expect(page.getByRole('heading', { name: '1 check-in' })).toBeVisible();
});

test('a second coach sees an unclaimed walk-in appear', async ({ page, otherPage, club }) => {
  await club.addUnclaimedMember({ name: 'Zoë O’Neil', plan: 'trial' });
  await openSession(page, club);
  await openAs(otherPage, await club.addUser({ role: 'coach' }), '/coach');
  await expect(getRow(otherPage, 'Ana Ruiz')).toBeVisible();

  await page.getByLabel('Search or add a walk-in').pressSequentially('oneil');
  await clickButton(page, /^Zoë O’Neil/);

  await expect(getRow(otherPage, 'Zoë O’Neil Trial First time Walk-in')).toBeChecked();
});

test('three offline check-ins sync on reconnecting', async ({ page, context, club }) => {
  const session = await openSession(page, club);
  await context.setOffline(true);
  await checkEveryoneInWithoutSync(page);

  await context.setOffline(false);

  await expectEveryoneSynced(page, session);
});

test('check-ins sync after a reply is lost', async ({ page, club }) => {
  const session = await openSession(page, club);
  await loseReplies(page, 'checkIn');
  await checkEveryoneInWithoutSync(page);
  await expect.poll(session.listStatuses).toEqual(['attended', 'booked', 'booked']);

  await page.unrouteAll({ behavior: 'wait' });

  await expectEveryoneSynced(page, session);
});

test('check-ins sync by themselves after a proxy’s error pages', async ({ page, club }) => {
  const session = await openSession(page, club);
  await page.route('**/api/*', (route) => route.fulfill({ status: 502, body: 'Bad Gateway' }));
  await checkEveryoneInWithoutSync(page);

  await page.unrouteAll({ behavior: 'wait' });

  await expectEveryoneSynced(page, session);
});

test('check-ins that sync after the no-show job still count', async ({ page, context, club }) => {
  const session = await openSession(page, club);
  await context.setOffline(true);
  await checkEveryoneInWithoutSync(page);
  club.clock.set(getPracticeInstant('22:10'));
  await markNoShowsJob.run(club.getContext());
  expect(await session.listStatuses()).toEqual(['noShow', 'noShow', 'noShow']);

  await context.setOffline(false);

  await expectEveryoneSynced(page, session);
});

test('a guardian is told of a sign-out that was tapped offline', async ({
  page,
  context,
  club,
}) => {
  const { practiceId, coach } = await arrangeCoachedPractice(club, { program: 'youth' });
  const guardian = await club.addUser({ name: 'Robin Lund' });
  await guardian.call('book', { practiceId, athleteId: await club.addChild(guardian) });
  await openAs(page, coach, '/coach');
  await getRow(page, 'Mia Lund').click();

  await context.setOffline(true);
  await clickButton(page, 'Everyone back');
  await getRow(page, 'Mia Lund Pick-up: Robin Lund').click();
  await expect(getVisibleText(page, 'Every child is signed out.')).toBeVisible();
  await context.setOffline(false);

  await expect
    .poll(() => guardian.call('listNotices'))
    .toMatchObject({ notices: [{ title: 'Your child was signed out' }] });
});

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('check-ins survive a reload while offline', async ({ page, context, club }) => {
    const session = await openSession(page, club);
    await waitForOfflineSession(page);
    await context.setOffline(true);
    await checkEveryoneInWithoutSync(page);

    await page.reload();
    await expect(getVisibleText(page, 'Waiting to sync')).toHaveCount(3);
    await context.setOffline(false);

    await expectEveryoneSynced(page, session);
  });
});
