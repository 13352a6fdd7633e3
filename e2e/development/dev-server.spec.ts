import { expect } from '@playwright/test';
import { DEMO_EMAILS } from '@runclub/server/dev/demo/people';
import { INBOX_PATH } from '@runclub/server/dev/inbox-page';
import getPort from 'get-port';
import { clickButton, openTab } from '../support/actions';
import { dragWithMouse } from '../support/drag';
import { test } from './fixtures';

// Metro bundles each part of the app when it is first requested.
test.use({ actionTimeout: 120_000 });

async function expectConnectionMessage(server, redactedUrl) {
  expect(await server.exitCode).toBe(1);
  expect(server.getOutput().trimEnd().split('\n')).toEqual([
    expect.stringContaining(`Cannot connect to PostgreSQL at ${redactedUrl} (`),
    expect.stringContaining('give another address in DATABASE_URL'),
  ]);
}

async function signInThroughInbox(page, server, email) {
  await page.goto(server.url);
  await clickButton(page, 'Sign in');
  await page.getByLabel('Email').fill(email);
  await clickButton(page, 'Send code');
  await page.getByLabel('Code').waitFor();

  const inbox = await page.context().newPage();
  await inbox.goto(`${server.url}${INBOX_PATH}`);
  const subject = await inbox.getByRole('heading', { name: /^\d{6} / }).textContent();
  await inbox.close();

  await page.getByLabel('Code').fill(subject.slice(0, 6));
  await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible();
}

test('stops with one message when nothing answers at DATABASE_URL', async ({ spawnDevServer }) => {
  const unusedPort = await getPort({ host: '127.0.0.1' });

  const server = await spawnDevServer(`postgres://club:hunter2@127.0.0.1:${unusedPort}/club`);

  await expectConnectionMessage(server, `postgres://club@127.0.0.1:${unusedPort}/club`);
});

test('stops with one message when PostgreSQL refuses the login', async ({
  spawnDevServer,
  emptyDatabaseUrl,
}) => {
  const { host, pathname } = new URL(emptyDatabaseUrl);

  const server = await spawnDevServer(`postgres://no_such_role:hunter2@${host}${pathname}`);

  await expectConnectionMessage(server, `postgres://no_such_role@${host}${pathname}`);
});

test('refuses a database that holds a real club', async ({ spawnDevServer, club }) => {
  const server = await spawnDevServer(club.settings.databaseUrl);

  expect(await server.exitCode).toBe(1);
  expect(server.getOutput()).toContain('holds a real club');
  expect(await club.db.selectFrom('members').select('email').execute()).toEqual([
    { email: club.settings.adminEmail },
  ]);
});

test('Ctrl-C stops the server and Metro', async ({ devServer }) => {
  // Resolves only after Metro, which shares the server's output, has exited too.
  expect(await devServer.stop('SIGINT')).toBe(0);
});

test('a coach signs in through the dev inbox and drags a workout step', async ({
  devServer,
  page,
}) => {
  test.slow();
  await signInThroughInbox(page, devServer, DEMO_EMAILS.coach);
  await openTab(page, 'Coach');
  await openTab(page, 'Tools');
  await clickButton(page, /^Workouts/);
  await clickButton(page, 'New workout');
  for (const type of ['Run', 'Rest']) {
    await clickButton(page, 'Add step');
    await page.getByRole('radio', { name: type }).click();
    await clickButton(page, 'Add');
  }

  const handles = page.getByTestId('drag-handle');
  await dragWithMouse(handles.nth(0), handles.nth(1));

  const steps = page.getByRole('button', { name: /^(6 × 400|90 s)/ });
  await expect(steps).toHaveText([/^90 s/, /^6 × 400/]);
});
