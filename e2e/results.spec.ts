import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { clickButton, expectAccessible, getVisibleText, openAs, openTab } from './support/actions';
import { test } from './support/fixtures';

function fillTime(page, text, name = 'Time') {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

function addFiveK(user, timeSec) {
  const { athleteId } = user;
  return user.call('addResult', { athleteId, distance: '5k', timeSec, date: '2027-01-09' });
}

function getHistory(user) {
  return user.call('athleteHistory', { athleteId: user.athleteId });
}

test('acceptance 5: personal paces', async ({ page, club }) => {
  await club.addWorkout();
  await openAs(page, await club.addUser(), '/training');

  await clickButton(page, 'Add race time');
  await fillTime(page, '25:00');
  await expect(getVisibleText(page, '25 minutes')).toBeVisible();
  await clickButton(page, 'Save');

  await expect(page).toHaveURL(/\/training/);
  await expect(getVisibleText(page, /^Tempo\s*5:30\/km$/)).toBeVisible();
  await expect(getVisibleText(page, /^Easy\s*6:15–6:45\/km$/)).toBeVisible();
});

test('a fast mile sets paces through its 5K equivalent in one tap', async ({ page, club }) => {
  const user = await club.addUser();
  await openAs(page, user, `/athletes/${user.athleteId}/race-time`);

  await page.getByRole('radio', { name: '1 mile' }).click();
  await fillTime(page, '4.50');
  await expect(getVisibleText(page, /between 8 minutes and 8 hours/)).toBeVisible();
  await clickButton(page, 'Use 5K equivalent 16:04');

  await expect(getVisibleText(page, 'New PR: 1 mile in 4:50')).toBeVisible();
  expect((await getHistory(user)).athlete.raceTime).toEqual({ distance: '5k', timeSec: 964 });
});

test('acceptance 12: automatic PR', async ({ page, club }) => {
  const runner = await club.addUser({ name: 'Ana Ruiz' });
  await addFiveK(runner, 1560);
  await openAs(page, await club.addUser({ role: 'coach' }), '/coach/results');
  const chartPoints = page.getByRole('img', { name: /Progress chart/ }).locator('circle');

  await clickButton(page, /Ana Ruiz/);
  await expect(chartPoints).toHaveCount(1);
  await clickButton(page, 'Add result');
  await fillTime(page, '25:10');
  await clickButton(page, 'Save result');

  await expect(page.getByRole('button', { name: /5K in 25:10.*PR/ })).toBeVisible();
  await expect(chartPoints).toHaveCount(2);
  expect((await getHistory(runner)).records).toMatchObject([{ timeSec: 1510 }]);
});

test('a coach types a time trial down the roster and sees the new PRs', async ({ page, club }) => {
  const practiceId = await club.addPractice({ date: '2027-03-01' });
  for (const name of ['Ana Ruiz', 'Ben Okafor']) {
    const runner = await club.addUser({ name });
    await runner.call('book', { practiceId, athleteId: runner.athleteId });
    await addFiveK(runner, 1500);
  }
  await openAs(page, await club.addUser({ role: 'coach' }), `/practices/${practiceId}/time-trial`);

  await fillTime(page, '2441', 'Time for Ana Ruiz');
  await page.keyboard.press('Enter');
  await page.keyboard.type('2530');
  await clickButton(page, 'Save times');

  await expect(page.getByLabel('Time for Ben Okafor')).toHaveValue('25:30');
  await expect(getVisibleText(page, 'New PR')).toHaveCount(1);
});

test('a coach reads the PR list and downloads it', async ({ page, club }) => {
  await addFiveK(await club.addUser({ name: 'Zoë Park' }), 1510);
  await openAs(page, await club.addUser({ role: 'coach' }), '/coach/reports');

  await openTab(page, 'PRs');
  await expect(page.getByRole('button', { name: /Zoë Park.*25:10/ })).toBeVisible();
  await expectAccessible(page);
  const download = page.waitForEvent('download');
  await clickButton(page, 'Export CSV');

  expect(await readFile(await (await download).path(), 'utf8')).toContain('Zoë Park,5K,0:25:10');
});
