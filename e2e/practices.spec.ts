import { expect } from '@playwright/test';
import { PRACTICE_FIELDS } from '@runclub/server/test/support/test-club';
import { clickButton, getVisibleText, openAs, openTab } from './support/actions';
import { test } from './support/fixtures';
import { loseReplies, readStoredCache } from './support/offline';

test('a member in Tokyo sees the club’s day, time and zone', async ({ page, club }) => {
  await club.addPractice({ date: '2027-03-09', time: '18:00' });
  await openAs(page, await club.addUser(), '/schedule');

  await expect(page.getByRole('heading', { name: 'Tuesday 9 March' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^18:00 Track night/ })).toBeVisible();
  await expect(getVisibleText(page, 'New York time')).toBeVisible();
});

test('the schedule and workouts stay readable after a restart without the server', async ({
  page,
  club,
}) => {
  await club.addPractice({ title: 'Hill clinic' });
  await club.addWorkout({ title: 'Long tempo' });
  await openAs(page, await club.addUser());
  await expect
    .poll(() => readStoredCache(page))
    .toMatch(/^(?=.*Hill clinic)(?=.*listWeekWorkouts)/);

  await page.route('**/api/*', (route) => route.abort());
  await page.reload();

  await openTab(page, 'Schedule');
  await expect(page.getByRole('button', { name: /Hill clinic/ })).toBeVisible();
  await expect(getVisibleText(page, /^Offline · updated/)).toBeVisible();
  await openTab(page, 'Training');
  await expect(page.getByRole('heading', { name: 'Long tempo' })).toBeVisible();
});

test('a coach creates a weekly series', async ({ page, club }) => {
  await openAs(page, await club.addUser({ role: 'coach' }), '/schedule');
  await expect(getVisibleText(page, 'No practices scheduled yet.')).toBeVisible();

  await clickButton(page, 'New practice');
  await page.getByLabel('Title').fill('Sunrise tempo');
  await page.getByLabel('Date').fill('2027-03-09');
  await page.getByLabel('Start time').fill('06:30');
  await page.getByLabel('Place').fill('Reservoir');
  await page.getByLabel('Number of weeks').fill('3');
  await clickButton(page, 'Create practice');

  await expect(page.getByRole('button', { name: /^06:30 Sunrise tempo/ })).toHaveCount(3);
});

test('a coach edits a practice and the following ones', async ({ page, club }) => {
  await club.addPractice({ weeks: 3 });
  await openAs(page, await club.addUser({ role: 'coach' }), '/schedule');

  await page
    .getByRole('button', { name: /Track night/ })
    .nth(1)
    .click();
  await clickButton(page, 'Edit practice');
  await page.getByRole('radio', { name: 'This and the following' }).click();
  await page.getByLabel('Place').fill('Indoor arena');
  await clickButton(page, 'Save');
  await expect(getVisibleText(page, 'Indoor arena')).toBeVisible();
  await page.getByRole('link', { name: /back/ }).click();

  await expect(page.getByRole('button', { name: /Indoor arena/ })).toHaveCount(2);
});

test('a coach is asked before replacing another coach’s edit', async ({ page, club }) => {
  const practiceId = await club.addPractice();
  const otherCoach = await club.addUser({ role: 'coach' });
  await openAs(page, await club.addUser({ role: 'coach' }), `/practices/${practiceId}/edit`);
  await page.getByLabel('Place').fill('Indoor arena');
  await otherCoach.call('updatePractice', { ...PRACTICE_FIELDS, practiceId, locationText: 'Park' });

  await clickButton(page, 'Save');
  await clickButton(page, 'Save my version');

  await expect
    .poll(() => otherCoach.call('getPractice', { practiceId }))
    .toMatchObject({ locationText: 'Indoor arena' });
  await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible();
});

test('saving again after a lost reply creates one practice', async ({ page, club }) => {
  const coach = await club.addUser({ role: 'coach' });
  await openAs(page, coach, '/practices/new');
  await page.getByLabel('Title').fill('Hill clinic');
  await page.getByLabel('Place').fill('Park');
  await loseReplies(page, 'createPractice', { times: 1 });

  await clickButton(page, 'Create practice');
  await expect(getVisibleText(page, "You're offline")).toBeVisible();
  await clickButton(page, 'Create practice');

  await expect(getVisibleText(page, 'Practice created')).toBeVisible();
  expect((await coach.call('schedule')).practices).toHaveLength(1);
});

test('a coach cancels one practice of a series', async ({ page, club }) => {
  await club.addPractice({ weeks: 3 });
  await openAs(page, await club.addUser({ role: 'coach' }), '/schedule');

  await page
    .getByRole('button', { name: /Track night/ })
    .first()
    .click();
  await clickButton(page, 'Cancel practice');
  await clickButton(page, 'Cancel this practice');
  await expect(getVisibleText(page, 'This practice was cancelled.')).toBeVisible();
  await page.goBack();

  await expect(page.getByRole('button', { name: /Cancelled/ })).toHaveCount(1);
});

test('leaving a form with typed text asks first', async ({ page, club }) => {
  await openAs(page, await club.addUser({ role: 'coach' }), '/practices/new');
  await page.getByLabel('Title').fill('Half typed');

  await page.getByRole('link', { name: /back/ }).click();
  await clickButton(page, 'Keep editing');

  await expect(page.getByLabel('Title')).toHaveValue('Half typed');
});
