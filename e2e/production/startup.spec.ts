import { readdir, readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { claimDemoDatabase } from '@runclub/server/dev/demo-database';
import { DEMO_EMAILS } from '@runclub/server/dev/demo/people';
import { INBOX_PATH } from '@runclub/server/dev/inbox-page';
import { test } from './fixtures';

const SERVER_BUILD = new URL('../../apps/server/dist/', import.meta.url);
const WEB_BUILD = new URL('../../apps/mobile/dist/web/', import.meta.url);

async function readScripts(directory: URL) {
  const fileNames = await readdir(directory, { recursive: true });
  const scripts = fileNames
    .filter((fileName) => fileName.endsWith('.js'))
    .map((fileName) => readFile(new URL(fileName, directory), 'utf8'));
  return (await Promise.all(scripts)).join('\n');
}

function listReportedSettings(output: string) {
  return output.match(/(?<=^ {2})[A-Z_]+/gm).sort();
}

test.describe('settings', () => {
  const invalidVariables = {
    DATABASE_URL: 'mysql://club:hunter2@127.0.0.1/club',
    PORT: '99999',
    PUBLIC_URL: 'club.example.com',
    SESSION_SECRET: 'hunter2',
    SMTP_URL: 'club:hunter2',
    MAIL_FROM: 'Run Club',
    ADMIN_EMAIL: 'founder',
    CLUB_TIME_ZONE: 'Mars/Olympus_Mons',
  };

  test('all missing settings are named at once', async ({ deployment }) => {
    const names = Object.keys(deployment.variables);
    const server = deployment.spawnServer(Object.fromEntries(names.map((name) => [name])));

    expect(await server.exitCode).toBe(1);
    expect(listReportedSettings(server.getOutput())).toEqual(names.sort());
  });

  test('all invalid settings are named at once, without their values', async ({ deployment }) => {
    const server = deployment.spawnServer(invalidVariables);

    expect(await server.exitCode).toBe(1);
    expect(listReportedSettings(server.getOutput())).toEqual(Object.keys(invalidVariables).sort());
    expect(server.getOutput()).not.toContain('hunter2');
  });

  test('the dev server’s database is refused', async ({ deployment }) => {
    await claimDemoDatabase(deployment.db, deployment.variables.DATABASE_URL);

    await expect(deployment.startServer()).rejects.toThrow('holds the demo club of "npm run dev"');
  });

  test('a changed time zone keeps a practice’s wall-clock time', async ({
    deployment,
    records,
  }) => {
    await (await deployment.startServer()).stop('SIGTERM');
    await records.addPractice({ time: '18:00' });

    const server = await deployment.startServer({ CLUB_TIME_ZONE: 'UTC' });

    const { practices } = await server.call(await records.addUser(), 'schedule');
    expect(practices).toMatchObject([
      { time: '18:00', startsAt: expect.stringContaining('T18:00') },
    ]);
  });

  test('a port in use is reported in one line', async ({ deployment }) => {
    const server = deployment.spawnServer({ PORT: String(deployment.smtp.port) });

    expect(await server.exitCode).toBe(1);
    expect(server.getOutput()).toMatch(/^Cannot listen on HOST and PORT: .*EADDRINUSE.*\n$/);
  });
});

test.describe('the build', () => {
  test('bundles no module of dev/ or test/', async () => {
    // esbuild starts each module with a comment that holds its path.
    const modulePaths = (await readScripts(SERVER_BUILD)).match(/(?<=^\/\/ )\S+\.ts$/gm);

    expect(modulePaths).toContain('apps/server/integrations/smtp-mailer.ts');
    expect(modulePaths.filter((path) => /\/(dev|test)\//.test(path))).toEqual([]);
  });

  test('mentions no dev route or demo account', async () => {
    const scripts = (await readScripts(SERVER_BUILD)) + (await readScripts(WEB_BUILD));
    const devTexts = [INBOX_PATH, '"/dev/', 'Riverside Runners', ...Object.values(DEMO_EMAILS)];

    expect(devTexts.filter((text) => scripts.includes(text))).toEqual([]);
  });

  test('starts a club with nobody but the first admin', async ({ deployment }) => {
    await deployment.startServer();

    expect(await deployment.db.selectFrom('members').select(['email', 'role']).execute()).toEqual([
      { email: deployment.variables.ADMIN_EMAIL, role: 'admin' },
    ]);
  });
});

test('pages, functions and errors carry the security headers', async ({ deployment }) => {
  const server = await deployment.startServer({ PUBLIC_URL: 'https://club.example.com' });

  const responses = await Promise.all([
    fetch(`${server.url}/schedule`),
    fetch(`${server.url}/api/getClub`, { method: 'POST' }),
    fetch(`${server.url}/missing.js`),
  ]);

  expect(responses.map(({ status }) => status)).toEqual([200, 200, 404]);
  for (const { headers } of responses) {
    expect(Object.fromEntries(headers)).toMatchObject({
      'content-security-policy': expect.stringMatching(
        /script-src 'self';.*frame-ancestors 'none'/,
      ),
      'strict-transport-security': expect.stringContaining('max-age='),
      'referrer-policy': 'no-referrer',
      'x-content-type-options': 'nosniff',
    });
  }
});
