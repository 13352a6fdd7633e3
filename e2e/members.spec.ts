import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { clickButton, expectAccessible, getVisibleText, openAs } from './support/actions';
import { test } from './support/fixtures';

test('an admin grants a trial by adding one person', async ({ page, club }) => {
  await openAs(page, await club.addUser({ role: 'admin' }), '/admin/members');

  await clickButton(page, 'Add a person');
  await page.getByLabel('Name', { exact: true }).fill('Kim Abara');
  await page.getByLabel('Email', { exact: true }).fill('Kim@example.com');
  await clickButton(page, 'Add to the club');
  await expect(page.getByRole('heading', { name: 'Kim Abara' })).toBeVisible();
  await page.getByRole('link', { name: /back/ }).click();

  await expect(page.getByRole('button', { name: /Kim Abara.*Trial plan/ })).toBeVisible();
  await expectAccessible(page);
});

test('a filter survives a reload', async ({ page, club }) => {
  await club.addUser({ name: 'Dev Shah', status: 'pastDue' });
  await openAs(page, await club.addUser({ role: 'admin' }), '/admin/members');

  await page.getByRole('radio', { name: 'Past due' }).click();
  await expect(page).toHaveURL(/filter=pastDue/);
  await page.reload();

  await expect(page.getByRole('button', { name: /Full plan/ })).toHaveText([/Dev Shah/]);
});

test('an admin who changes their own email is signed out', async ({ page, club }) => {
  const admin = await club.addUser({ role: 'admin' });
  await openAs(page, admin, `/admin/members/${admin.id}/email`);

  await page.getByLabel('New email').fill('new@example.com');
  await page.getByLabel('Type it again').fill('new@example.com');
  await clickButton(page, 'Change email');

  await expect(page.getByRole('button', { name: 'Claim account' })).toBeVisible();
});

test('a removed member leaves the list', async ({ page, club }) => {
  await club.addChild(await club.addUser({ name: 'Pat Lund' }));
  await openAs(page, await club.addUser({ role: 'admin' }), '/admin/members');

  await clickButton(page, /Pat Lund/);
  await clickButton(page, 'Remove from the club');
  await expect(getVisibleText(page, 'Mia Lund’s profile')).toBeVisible();
  await clickButton(page, 'Remove for good');

  await expect(page.getByRole('heading', { name: '1 of 2 claimed' })).toBeVisible();
});

test('the member list downloads as CSV', async ({ page, club }) => {
  await openAs(page, await club.addUser({ role: 'admin', name: 'Zoë O’Neil' }), '/admin/members');

  const download = page.waitForEvent('download');
  await clickButton(page, 'Export');

  expect(await readFile(await (await download).path(), 'utf8')).toContain('Zoë O’Neil');
});

test('the setup checklist goes away with its last required step', async ({ page, club }) => {
  await club.addPractice();
  await openAs(page, await club.addUser({ role: 'admin' }));

  await clickButton(page, /Name your club/);
  await page.getByLabel('Contact email').fill('hello@example.com');
  await clickButton(page, 'Save');

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await expect(page.getByText('Set up your club')).toHaveCount(0);
});
