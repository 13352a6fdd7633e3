import { expect } from '@playwright/test';
import { expectAccessible, openAs, openTab } from './support/actions';
import { test } from './support/fixtures';

test('the keyboard does not reach a tab that was left', async ({ page, club }) => {
  await openAs(page, await club.addUser());
  await expect(page.getByRole('button', { name: 'Find a practice' })).toBeVisible();

  await openTab(page, 'Schedule');

  await expect(page.getByText('Find a practice')).toBeHidden();
  await expectAccessible(page);
});

test('a tab keeps its scroll position', async ({ page, club }) => {
  for (let day = 10; day < 28; day++) {
    await club.addPractice({ title: `Run on day ${day}`, date: `2027-03-${day}` });
  }
  await openAs(page, await club.addUser(), '/schedule');
  const laterPractice = page.getByText('Run on day 24');
  await laterPractice.scrollIntoViewIfNeeded();

  await openTab(page, 'Home');
  await expect(laterPractice).toBeHidden();
  await openTab(page, 'Schedule');

  await expect(laterPractice).toBeInViewport();
});
