import { writeFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import { createRoutineInput, VIDEO_BYTES } from '@runclub/server/test/support/library';
import { clickButton, expectAccessible, getVisibleText, openAs, openTab } from './support/actions';
import { test } from './support/fixtures';
import { readStoredCache } from './support/offline';

const LIBRARY_PATH = '/training?view=library';

async function expectVideoToPlay(page: Page) {
  const video = page.locator('video');
  await expect(video).toHaveJSProperty('videoWidth', 720);
  await expect.poll(() => video.evaluate((element) => element.currentTime)).toBeGreaterThan(0.3);
}

async function uploadVideo(page: Page, bytes: Buffer) {
  const path = test.info().outputPath('drill.mp4');
  await writeFile(path, bytes);
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    clickButton(page, 'Upload video'),
  ]);
  await chooser.setFiles(path);
}

async function addSession(page: Page, weekNumber: number, title: string) {
  await clickButton(page, `Add session to week ${weekNumber}`);
  await page.getByLabel('Session title').fill(title);
  await clickButton(page, 'Add');
}

test('a clip of the starter set plays', async ({ page, club }) => {
  await openAs(page, await club.addUser({ role: 'coach' }), LIBRARY_PATH);

  await clickButton(page, 'Add starter set');
  await clickButton(page, /^Runner’s foundation/);
  await clickButton(page, 'Play video: Squat');

  await expectVideoToPlay(page);
});

test('a video that failed to load plays after a retry', async ({ page, club }) => {
  const coach = await club.addUser({ role: 'coach' });
  const { id } = await coach.call('saveRoutine', createRoutineInput('squat'));
  await openAs(page, coach, `/library/routines/${id}`);
  await page.route('**/media/videos/**', (route) => route.abort(), { times: 1 });

  await clickButton(page, 'Play video: Squat');
  await clickButton(page, 'Retry');

  await expectVideoToPlay(page);
});

test('a video that a coach uploads plays for a member', async ({ page, club }) => {
  await openAs(page, await club.addUser({ role: 'coach' }), LIBRARY_PATH);
  await openTab(page, 'Mobility');
  await clickButton(page, 'New routine');
  await page.getByLabel('Title').fill('Drills');
  await clickButton(page, 'Add exercise');
  await page.getByLabel('Name').fill('Deep squat');
  await uploadVideo(page, VIDEO_BYTES);
  await expect(page.getByRole('button', { name: 'Remove video' })).toBeVisible();
  await clickButton(page, 'Add');
  await clickButton(page, 'Save routine');
  await expect(page.getByRole('button', { name: /^Drills/ })).toBeVisible();

  await openAs(page, await club.addUser(), `${LIBRARY_PATH}&category=mobility`);
  await clickButton(page, /^Drills/);
  await clickButton(page, 'Play video: Deep squat');

  await expectVideoToPlay(page);
});

test('a file that is no video is refused, and the form is kept', async ({ page, club }) => {
  await openAs(page, await club.addUser({ role: 'coach' }), '/library/routines/new');
  await clickButton(page, 'Add exercise');
  await page.getByLabel('Name').fill('Deep squat');

  await uploadVideo(page, Buffer.alloc(1024, 'text'));

  await expect(page.getByText(/^This file isn’t an MP4 video/)).toBeVisible();
  await expect(page.getByLabel('Name')).toHaveValue('Deep squat');
});

test('a member follows a coach’s plan to its end', async ({ page, club }) => {
  await openAs(page, await club.addUser({ role: 'coach' }), '/library/plans/new');
  await page.getByLabel('Title').fill('Spring base');
  await addSession(page, 1, 'Short run');
  await clickButton(page, 'Duplicate week 1');
  await addSession(page, 2, 'Long run');
  await clickButton(page, 'Save plan');
  await expect(page.getByText('Plan saved')).toBeVisible();

  await openAs(page, await club.addUser(), LIBRARY_PATH);
  await openTab(page, 'Plans');
  await clickButton(page, /^Spring base/);
  await clickButton(page, 'Start plan');
  for (const doneCount of [1, 2, 3]) {
    await page
      .getByRole('button', { name: /^Mark done/ })
      .first()
      .click();
    await expect(getVisibleText(page, `${doneCount} of 3 done`)).toBeVisible();
  }

  await expect(getVisibleText(page, 'Plan finished')).toBeVisible();
  await expectAccessible(page);
});

test('the library is readable offline without having been opened', async ({ page, club }) => {
  const coach = await club.addUser({ role: 'coach' });
  await coach.call('saveRoutine', createRoutineInput());
  await openAs(page, await club.addUser());
  await expect.poll(() => readStoredCache(page)).toMatch('Leg day');

  await page.route('**/api/*', (route) => route.abort());
  await page.goto(LIBRARY_PATH);
  await clickButton(page, /^Leg day/);

  await expect(getVisibleText(page, '3 × 12')).toBeVisible();
});
