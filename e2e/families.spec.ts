import { expect } from '@playwright/test';
import { clickButton, expectAccessible, getVisibleText, openAs } from './support/actions';
import { test } from './support/fixtures';

async function fillChild(page, { birthDate = '2016-05-04', phone = '(212) 555-0100' } = {}) {
  await page.getByLabel('Name', { exact: true }).fill('Mia Lund');
  await page.getByLabel('Birth date').fill(birthDate);
  await page.getByLabel('Emergency phone').fill(phone);
}

function tickConsent(page) {
  return page.getByRole('checkbox', { name: 'I agree to the consent text' }).click();
}

function listConsents(club) {
  return club.db.selectFrom('consents').select('text_version').orderBy('text_version').execute();
}

test('acceptance 6: consent required', async ({ page, club }) => {
  await openAs(page, await club.addUser({ plan: 'youth' }), '/family');
  await clickButton(page, 'Add youth athlete');
  await fillChild(page);
  await expect(getVisibleText(page, 'Consent text, version 1')).toBeVisible();

  await clickButton(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText('Tick the box to give your consent');
  await expectAccessible(page);
  expect(await listConsents(club)).toEqual([]);

  await tickConsent(page);
  await clickButton(page, 'Save');
  await expect(page.getByRole('button', { name: /Mia Lund.*Age 10/ })).toBeVisible();
  expect(await listConsents(club)).toEqual([{ text_version: 1 }]);
});

for (const [title, fields, message] of [
  ['an adult’s birth date', { birthDate: '1990-01-01' }, /must be under 18/],
  ['a bad phone number', { phone: '12' }, /phone number with its area code/],
]) {
  test(`${title} gets a message and keeps the form`, async ({ page, club }) => {
    await openAs(page, await club.addUser(), '/family/new');

    await fillChild(page, fields);
    await tickConsent(page);
    await clickButton(page, 'Save');

    await expect(page.getByRole('alert')).toHaveText(message);
    await expect(page.getByLabel('Name', { exact: true })).toHaveValue('Mia Lund');
  });
}

test('a second guardian is proposed, confirmed and accepts', async ({ page, club }) => {
  const first = await club.addUser();
  const second = await club.addUser({ plan: null });
  await openAs(page, first, `/family/${await club.addChild(first)}`);

  await clickButton(page, /Add a second guardian/);
  await page.getByLabel('Their name').fill('Pat Lund');
  await page.getByLabel('Their email').fill(second.email);
  await clickButton(page, 'Propose guardian');
  await expect(getVisibleText(page, /Waiting for an admin/)).toBeVisible();

  await openAs(page, await club.addUser({ role: 'admin' }), '/admin/guardians');
  await clickButton(page, 'Confirm');
  await expect(getVisibleText(page, /Invited for Mia Lund/)).toBeVisible();

  await openAs(page, second);
  await clickButton(page, 'Answer');
  await page.getByLabel('Your phone').fill('212 555 0177');
  await tickConsent(page);
  await clickButton(page, 'Accept');
  await expect(page.getByRole('button', { name: /Mia Lund.*Age 10/ })).toBeVisible();
});

test('a parent accepts the consent text that an admin published', async ({ page, club }) => {
  const parent = await club.addUser();
  await club.addChild(parent);
  await openAs(page, await club.addUser({ role: 'admin' }), '/admin/consent');

  await page.getByLabel('Consent text').fill('Photos may be taken.');
  await clickButton(page, 'Publish new version');
  await clickButton(page, 'Publish');
  await expect(getVisibleText(page, /^Version 2/)).toBeVisible();

  await openAs(page, parent);
  await clickButton(page, 'Review');
  await expect(getVisibleText(page, 'Photos may be taken.')).toBeVisible();
  await tickConsent(page);
  await clickButton(page, 'Give consent');

  await expect(getVisibleText(page, 'Consent saved')).toBeVisible();
  expect(await listConsents(club)).toEqual([{ text_version: 1 }, { text_version: 2 }]);
});

test('a parent withdraws consent and then deletes the child', async ({ page, club }) => {
  const parent = await club.addUser();
  await openAs(page, parent, `/family/${await club.addChild(parent)}`);

  for (const label of ['Withdraw consent', 'Delete athlete']) {
    await clickButton(page, label);
    await clickButton(page.getByRole('dialog'), label);
  }

  await expect(getVisibleText(page, 'Athlete deleted')).toBeVisible();
  expect((await parent.call('getFamily')).children).toEqual([]);
});
