import { expect, type Page } from '@playwright/test';
import { addDays } from '@runclub/domain/calendar';
import { getRosterPath } from '@runclub/server/test/support/roster-files';
import { clickButton, getVisibleText, openTab } from '../support/actions';
import { test } from './fixtures';

async function claimAccount(page: Page, smtp, email: string, displayName: string) {
  await clickButton(page, 'Claim account');
  await page.getByLabel('Email').fill(email);
  await clickButton(page, 'Send code');
  await page.getByLabel('Code').waitFor();
  await page.getByLabel('Code').fill(smtp.readCode(email));
  await page.getByLabel('Display name').fill(displayName);
  await clickButton(page, 'Finish');
  await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible();
}

test('a new club goes from an empty database to its first check-in', async ({
  deployment,
  page: adminPage,
  otherPage: memberPage,
}) => {
  const { db, smtp, variables } = deployment;
  const server = await deployment.startServer();

  await test.step('the first admin signs in', async () => {
    await adminPage.goto(server.url);
    await claimAccount(adminPage, smtp, variables.ADMIN_EMAIL, 'Dana');
  });

  await test.step('the admin imports the members', async () => {
    await openTab(adminPage, 'Coach');
    await openTab(adminPage, 'Admin');
    await clickButton(adminPage, /^Import/);
    const fileChooser = adminPage.waitForEvent('filechooser');
    await clickButton(adminPage, 'Choose a file');
    await (await fileChooser).setFiles(getRosterPath('plain.csv'));
    await clickButton(adminPage, 'Import 3 members');
    await expect(adminPage.getByRole('button', { name: 'View members' })).toBeVisible();
    await adminPage.getByRole('link', { name: /back/ }).click();
  });

  await test.step('the admin creates a practice', async () => {
    await openTab(adminPage, 'Schedule');
    await clickButton(adminPage, 'New practice');
    await adminPage.getByLabel('Title').fill('Track night');
    await adminPage.getByLabel('Date').fill(addDays(deployment.getContext().today, 1));
    await adminPage.getByLabel('Start time').fill('18:00');
    await adminPage.getByLabel('Place').fill('City stadium');
    await clickButton(adminPage, 'Create practice');
    await expect(adminPage.getByRole('button', { name: /Track night/ })).toBeVisible();
  });

  await test.step('a member claims her account and books', async () => {
    await memberPage.goto(server.url);
    await claimAccount(memberPage, smtp, 'ana@example.com', 'Ana');
    await openTab(memberPage, 'Schedule');
    await clickButton(memberPage, /Track night/);
    await clickButton(memberPage, 'Book');
    await expect(getVisibleText(memberPage, 'You’re booked')).toBeVisible();
  });

  await test.step('the admin, as a coach, checks her in', async () => {
    await clickButton(adminPage, /Track night/);
    await clickButton(adminPage, /^Roster/);
    await adminPage.getByRole('checkbox', { name: 'Ana Ruiz' }).click();
  });

  await expect
    .poll(() => db.selectFrom('bookings').select('status').execute())
    .toEqual([{ status: 'attended' }]);
});
