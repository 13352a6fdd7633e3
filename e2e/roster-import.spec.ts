import { expect, type Page } from '@playwright/test';
import { getRosterPath } from '@runclub/server/test/support/roster-files';
import { clickButton, expectAccessible, getVisibleText, openAs } from './support/actions';
import { test } from './support/fixtures';

async function chooseFile(page: Page, file: Parameters<Page['setInputFiles']>[1]) {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Choose a file');
  await (await fileChooser).setFiles(file);
}

function answerQuestion(page: Page, question: string, answer: string) {
  return page
    .getByRole('radiogroup', { name: question })
    .getByRole('radio', { name: answer })
    .click();
}

test.beforeEach(async ({ page, club }) => {
  await openAs(page, await club.addUser({ role: 'admin' }), '/admin/import');
});

test('an admin imports a membership export and invites its members', async ({ page, club }) => {
  await chooseFile(page, getRosterPath('membership-export.csv'));
  await answerQuestion(page, 'Adult Annual', 'Full');
  await answerQuestion(page, 'Junior Family', 'Youth');
  await expect(getVisibleText(page, 'must be a parent’s')).toBeVisible();
  await expectAccessible(page);

  await clickButton(page, 'Import 2 members');
  await clickButton(page, 'Invite the unclaimed');
  await clickButton(page, 'Email 3 people');
  await clickButton(page, 'View members');

  await expect(page.getByRole('button', { name: /Ben Okoro.*Youth plan.*invited/ })).toBeVisible();
  await club.runQueuedJobs();
  expect(club.mailer.sent.map((mail) => mail.to)).toContain('ana@example.com');
});

test('a refused file can be replaced, and left-out rows give line and reason', async ({ page }) => {
  await chooseFile(page, getRosterPath('legacy-code-page.csv'));
  await expect(getVisibleText(page, 'Save it as “CSV UTF-8”')).toBeVisible();

  await chooseFile(page, getRosterPath('family.csv'));
  await page.getByRole('radio', { name: 'Left out · 4' }).click();

  await expect(getVisibleText(page, 'Line 2')).toBeVisible();
  await expect(getVisibleText(page, 'Pat Lund adds Mia Lund under Family')).toBeVisible();
});

test('an import of past renewal dates first says how many fall due', async ({ page, club }) => {
  await club.db
    .insertInto('prices')
    .values({ plan: 'full', amount: 2500, period_months: 1 })
    .execute();
  await chooseFile(page, {
    name: 'members.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from('email,name,plan,expires\nana@example.com,Ana Ruiz,full,04/02/2027'),
  });

  await answerQuestion(page, '04/02/2027', '4 Feb 2027');
  await clickButton(page, 'Import 1 member');
  await expect(page.getByRole('heading', { name: 'Make 1 member due?' })).toBeVisible();
  await clickButton(page, 'Import anyway');

  await expect(page.getByRole('heading', { name: '1 member added' })).toBeVisible();
});
