import { expect, type Page } from '@playwright/test';
import { arrangeCoachedPractice } from '@runclub/server/test/support/coached-practice';
import type { TestClub } from '@runclub/server/test/support/test-club';
import { clickButton, expectAccessible, getVisibleText, openAs } from './support/actions';
import { dragWithMouse, dragWithTouch } from './support/drag';
import { test } from './support/fixtures';

test.use({ hasTouch: true });

/** Suggests Group 1 with Ben, Group 2 with Cleo, and Unpaced with Dev. */
async function openSuggestedGroups(page: Page, club: TestClub) {
  const session = await arrangeCoachedPractice(club);
  await club.addWorkout({ practiceId: session.practiceId });
  const ben = await session.addBookedUser({
    name: 'Ben',
    raceTime: { distance: '5k', timeSec: 1200 },
  });
  await session.addBookedUser({ name: 'Cleo', raceTime: { distance: '5k', timeSec: 1500 } });
  await session.addBookedUser({ name: 'Dev' });
  await openAs(page, session.coach, '/coach');
  await clickButton(page, 'Pace groups');
  await clickButton(page, 'Suggest groups');
  await expect(page.getByRole('heading', { name: 'Unpaced' })).toBeVisible();
  return { ...session, ben };
}

for (const [inputName, drag] of Object.entries({ mouse: dragWithMouse, touch: dragWithTouch })) {
  test(`a runner is dragged to another group by ${inputName}`, async ({ page, club }) => {
    const { practiceId, ben } = await openSuggestedGroups(page, club);

    await drag(
      page.getByTestId('drag-handle').first(),
      page.getByRole('button', { name: /^Cleo/ }),
    );

    await expect(getVisibleText(page, '2 runners · 5K 20:00–25:00')).toBeVisible();
    await expect
      .poll(() => ben.call('listMyGroups', { practiceId }))
      .toMatchObject({ groups: [{ name: 'Group 2' }] });
  });
}

test('groups that were edited offline reach the member', async ({ page, context, club }) => {
  const { practiceId, ben, getRoster } = await openSuggestedGroups(page, club);
  await expectAccessible(page);
  await context.setOffline(true);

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

test('the track sheet gives each group its times and rests offline', async ({
  page,
  context,
  club,
}) => {
  await openSuggestedGroups(page, club);
  await context.setOffline(true);

  await page.goBack();
  await clickButton(page, 'Track sheet');

  await expect(page.getByRole('main')).toContainText(
    /Group 2.*2 km · Tempo.*11:00.*2:12.*6 × 400 m.*1:58.*90 s.*Unpaced.*Hard, about 5K effort/,
  );
});
