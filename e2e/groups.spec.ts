import { expect, type Page } from '@playwright/test';
import { arrangeCoachedPractice } from '@runclub/server/test/support/coached-practice';
import type { TestClub } from '@runclub/server/test/support/test-club';
import { clickButton, expectAccessible, getVisibleText, openAs } from './support/actions';
import { dragWithTouch } from './support/drag';
import { test } from './support/fixtures';
import { waitForOfflineSession } from './support/offline';

test.use({ hasTouch: true });

async function openSession(page: Page, club: TestClub) {
  const session = await arrangeCoachedPractice(club);
  await club.addWorkout({ practiceId: session.practiceId });
  const ben = await session.addBookedUser({
    name: 'Ben',
    raceTime: { distance: '5k', timeSec: 1200 },
  });
  await session.addBookedUser({ name: 'Cleo', raceTime: { distance: '5k', timeSec: 1500 } });
  await session.addBookedUser({ name: 'Dev' });
  await openAs(page, session.coach, '/coach');
  await expect(page.getByRole('heading', { name: '0 of 3 here' })).toBeVisible();
  return { ...session, ben };
}

/** Makes Group 1 with Ben, Group 2 with Cleo, and Unpaced with Dev. */
async function suggestGroups(page: Page) {
  await clickButton(page, 'Pace groups');
  await clickButton(page, 'Suggest groups');
  await expect(page.getByRole('heading', { name: 'Unpaced' })).toBeVisible();
}

test('a runner is dragged to another group', async ({ page, club }) => {
  const { practiceId, ben } = await openSession(page, club);
  await suggestGroups(page);

  await dragWithTouch(
    page.getByTestId('drag-handle').first(),
    page.getByRole('button', { name: /^Cleo/ }),
  );

  await expect(getVisibleText(page, '2 runners · 5K 20:00–25:00')).toBeVisible();
  await expect
    .poll(() => ben.call('listMyGroups', { practiceId }))
    .toMatchObject({ groups: [{ name: 'Group 2' }] });
});

test('groups edited offline, without the drag chunk, reach the member', async ({
  page,
  context,
  club,
}) => {
  const { practiceId, ben, getRoster } = await openSession(page, club);
  await context.setOffline(true);

  await suggestGroups(page);
  await expectAccessible(page);
  await clickButton(page, 'Add group');
  await page.getByLabel('Group name').fill('Walkers');
  await clickButton(page, 'Save');
  await clickButton(page, 'Rename Group 2');
  await page.getByLabel('Group name').fill('Steady');
  await clickButton(page, 'Save');
  await clickButton(page, 'Remove Group 1');
  await clickButton(page, 'Remove group');
  await clickButton(page, /^Ben/);
  await clickButton(page, /^Walkers/);
  await context.setOffline(false);

  await expect.poll(getRoster).toMatchObject({
    groups: [
      { name: 'Steady' },
      { name: 'Unpaced' },
      { name: 'Walkers', athleteIds: [ben.athleteId] },
    ],
  });
  await openAs(page, ben, `/practices/${practiceId}`);
  await expect(getVisibleText(page, 'Walkers')).toBeVisible();
});

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('a coach runs a practice after a restart with no signal', async ({
    page,
    context,
    club,
  }) => {
    await club.addUnclaimedMember({ name: 'Zoë Park' });
    await openSession(page, club);
    await waitForOfflineSession(page);
    await context.setOffline(true);
    await page.reload();

    await page.getByLabel('Search or add a walk-in').fill('zoe');
    await clickButton(page, /^Zoë Park/);
    await clickButton(page, 'Clear search');
    await suggestGroups(page);
    await page.goBack();
    await clickButton(page, 'Track sheet');
    await expect(page.getByRole('main')).toContainText(
      /Group 2.*2 km · Tempo.*11:00.*2:12.*6 × 400 m.*1:58.*90 s.*Unpaced.*Zoë Park/,
    );
    await page.goBack();
    await clickButton(page, 'Everyone back');
    await page.getByRole('checkbox', { name: 'Zoë Park', checked: false }).click();

    await expect(getVisibleText(page, 'Everyone is back.')).toBeVisible();
  });
});
