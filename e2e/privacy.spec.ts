import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { createSession } from '@runclub/server/src/features/accounts/sessions';
import { clickButton, getVisibleText, openAs } from './support/actions';
import { test } from './support/fixtures';

test('a parent downloads the family’s data', async ({ page, club }) => {
  const parent = await club.addUser();
  await club.addChild(parent, { name: 'Mia Lund' });
  await openAs(page, parent, '/profile/privacy');

  const download = page.waitForEvent('download');
  await clickButton(page, 'Download my data');

  const data = JSON.parse(await readFile(await (await download).path(), 'utf8'));
  expect(data.athletes.map(({ name }) => name)).toContain('Mia Lund');
});

test('signing out everywhere signs another device out', async ({ page, otherPage, club }) => {
  const user = await club.addUser();
  const token = await createSession(club.getContext(), user.id);
  await openAs(page, user, '/profile/privacy');

  await clickButton(page, 'Sign out everywhere');
  await clickButton(page.getByRole('dialog'), 'Sign out everywhere');
  await expect(page.getByRole('button', { name: 'Claim account' })).toBeVisible();
  await openAs(otherPage, { token });

  await expect(otherPage.getByRole('button', { name: 'Claim account' })).toBeVisible();
});

test('a member deletes the account after a confirmation', async ({ page, club }) => {
  const { email, token } = await club.addUser();
  await openAs(page, { token }, '/profile');

  await clickButton(page, /Your data/);
  await clickButton(page, 'Delete account');
  await clickButton(page, 'Delete my account');

  await expect(getVisibleText(page, 'Your account is deleted')).toBeVisible();
  await expect(club.signedOut.call('requestCode', { email })).rejects.toMatchObject({
    code: 'notOnRoster',
  });
});
