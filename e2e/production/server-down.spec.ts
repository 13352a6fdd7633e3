import { expect } from '@playwright/test';
import { getVisibleText } from '../support/actions';
import { test } from './fixtures';

const NAMES = ['Ana Ruiz', 'Ben Okafor', 'Cleo Marsh'];

test('check-ins that are tapped while the server is down sync once it is back', async ({
  deployment,
  records,
  page,
}) => {
  const server = await deployment.startServer();
  const coach = await records.addUser({ role: 'coach' });
  const practiceId = await records.addPractice();
  for (const name of NAMES) {
    const runner = await records.addUser({ name });
    await server.call(runner, 'book', { practiceId, athleteId: runner.athleteId });
  }
  await page.addInitScript((token) => localStorage.setItem('session-token', token), coach.token);
  await page.goto(`${server.url}/practices/${practiceId}/roster`);
  await expect(page.getByRole('heading', { name: '0 of 3 here' })).toBeVisible();

  await server.stop('SIGKILL');
  for (const name of NAMES) await page.getByRole('checkbox', { name }).click();
  await expect(getVisibleText(page, 'Waiting to sync')).toHaveCount(3);
  await deployment.startServer({ PORT: new URL(server.url).port });

  await expect(getVisibleText(page, 'Waiting to sync')).toHaveCount(0);
  const { entries } = await server.call(coach, 'roster', { practiceId });
  expect(entries.map(({ status }) => status)).toEqual(['attended', 'attended', 'attended']);
});
