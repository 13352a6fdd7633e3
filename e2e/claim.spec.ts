import { expect } from '@playwright/test';
import { clickButton, getVisibleText, openAs } from './support/actions';
import { test } from './support/fixtures';

async function submitEmail(page, email, path = '/') {
  await page.goto(path);
  await clickButton(page, 'Claim account');
  await page.getByLabel('Email').fill(email);
  await clickButton(page, 'Send code');
}

async function submitCode(page, club, email) {
  await page.getByLabel('Code').waitFor();
  await page.getByLabel('Code').fill(`Your sign-in code is ${club.readCode(email)}`);
}

function listUsers(club) {
  return club.db.selectFrom('users').select('id').execute();
}

test('acceptance 1: claim with a known email', async ({ page, club }) => {
  const member = await club.addUnclaimedMember({ email: 'user@example.com' });

  await submitEmail(page, 'user@example.com');
  await submitCode(page, club, 'user@example.com');
  await page.getByLabel('Display name').fill('Sam');
  await clickButton(page, 'Finish');

  await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible();
  expect(await listUsers(club)).toEqual([{ id: member.id }]);
});

test('acceptance 2: claim with an unknown email', async ({ page, club }) => {
  await submitEmail(page, 'stranger@example.com');

  await expect(page.getByRole('alert')).toHaveText(
    "This email isn't on the club list — use the email you gave the club or contact a coach.",
  );
  expect(await listUsers(club)).toEqual([]);
});

test('a link that was followed while signed out opens after sign-in', async ({ page, club }) => {
  const { email } = await club.addUser();
  const practiceId = await club.addPractice({ title: 'Hill clinic' });

  await submitEmail(page, email, `/practices/${practiceId}`);
  await submitCode(page, club, email);

  await expect(page.getByRole('heading', { name: 'Hill clinic' })).toBeVisible();
});

test('a reload keeps the user signed in', async ({ page, club }) => {
  const { email } = await club.addUser();
  await submitEmail(page, email);
  await submitCode(page, club, email);
  await expect(getVisibleText(page, 'Welcome back')).toBeVisible();

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible();
});

test('signing out removes the account’s data from the device', async ({ page, club }) => {
  const user = await club.addUser({ name: 'Ana Ruiz' });
  await club.addPractice({ title: 'Hill clinic' });
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await openAs(page, user);
  await expect.poll(readStorage).toContain('Hill clinic');

  await page.getByRole('button', { name: 'Profile' }).first().click();
  await clickButton(page, 'Sign out');
  await clickButton(page.getByRole('dialog'), 'Sign out');

  await expect(page.getByRole('button', { name: 'Claim account' })).toBeVisible();
  await expect.poll(readStorage).not.toMatch(/Hill clinic|Ana Ruiz|session-token/);
});
