import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { clickButton, expectAccessible, getVisibleText, openAs } from './support/actions';
import { dragWithMouse, dragWithTouch } from './support/drag';
import { test } from './support/fixtures';

test('a coach builds a workout for a practice', async ({ page, club }) => {
  const coach = await club.addUser({ role: 'coach' });
  const practiceId = await club.addPractice();
  await openAs(page, coach, `/practices/${practiceId}/workout`);

  await clickButton(page, 'New workout');
  await page.getByLabel('Title').fill('Quarters');
  for (const type of ['Run', 'Rest']) {
    await clickButton(page, 'Add step');
    await page.getByRole('radio', { name: type }).click();
    await clickButton(page, 'Add');
  }
  await expect(getVisibleText(page, '1:58 a rep · 90 s rest')).toBeVisible();
  await expect(getVisibleText(page, '2.4 km · 19:16')).toBeVisible();
  await expectAccessible(page);
  await clickButton(page, 'Save workout');

  await expect(page.getByRole('radio', { name: /Quarters/ })).toBeChecked();
});

for (const [input, drag] of Object.entries({ mouse: dragWithMouse, touch: dragWithTouch })) {
  test.describe(`with ${input} input`, () => {
    test.use({ hasTouch: input === 'touch' });

    test('steps are reordered by dragging', async ({ page, club }) => {
      const coach = await club.addUser({ role: 'coach' });
      const workoutId = await club.addWorkout();
      await openAs(page, coach, `/coach/workouts/${workoutId}`);
      const handles = page.getByTestId('drag-handle');
      const steps = page.getByRole('button', { name: /^(10 min|2 km|6 × 400|90 s)/ });

      await drag(handles.nth(1), handles.nth(3));
      await expect(steps).toHaveText([/10 min/, /400 m/, /90 s/, /2 km/]);
      await drag(handles.nth(2), handles.nth(0));
      await expect(steps).toHaveText([/90 s/, /10 min/, /400 m/, /2 km/]);
      await clickButton(page, 'Save workout');

      await expect
        .poll(async () => (await coach.call('getWorkout', { workoutId })).steps)
        .toMatchObject([
          { type: 'rest' },
          { type: 'warmup' },
          { distanceM: 400 },
          { distanceM: 2000 },
        ]);
    });
  });
}

test.describe('in a list longer than the screen', () => {
  test.beforeEach(async ({ page, club }) => {
    const steps = Array.from({ length: 20 }, (_, index) => ({
      type: 'run',
      reps: 1,
      distanceM: 100 + index,
      durationSec: null,
      zone: 'rep',
    }));
    const workoutId = await club.addWorkout({ steps });
    await openAs(page, await club.addUser({ role: 'coach' }), `/coach/workouts/${workoutId}`);
  });

  test('drags land where they are dropped after scrolling', async ({ page }) => {
    const handles = page.getByTestId('drag-handle');
    const middleSteps = page.getByRole('button', { name: /^11[2-5] m/ });
    await handles.nth(13).scrollIntoViewIfNeeded();

    await dragWithMouse(handles.nth(12), handles.nth(14));
    await expect(middleSteps).toHaveText([/113/, /114/, /112/, /115/]);
    await dragWithMouse(handles.nth(14), handles.nth(12));

    await expect(middleSteps).toHaveText([/112/, /113/, /114/, /115/]);
  });

  test('a step that is held at the edge scrolls the list', async ({ page }) => {
    await page.getByTestId('drag-handle').nth(3).hover();
    const { width, height } = page.viewportSize();

    await page.mouse.down();
    await page.mouse.move(width / 2, height - 1, { steps: 20 });

    await expect(page.getByLabel('Title')).not.toBeInViewport();
  });
});

test('Send to watch downloads a FIT file', async ({ page, club }) => {
  await club.addWorkout();
  await openAs(
    page,
    await club.addUser({ raceTime: { distance: '5k', timeSec: 1500 } }),
    '/training',
  );

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    clickButton(page, 'Send to watch'),
  ]);

  expect(download.suggestedFilename()).toBe('2027-03-01-tempo-and-400s.fit');
  expect((await readFile(await download.path())).toString('ascii', 8, 12)).toBe('.FIT');
});
