import { fileURLToPath } from 'node:url';
import { test as baseTest, type BrowserContext, expect, type Page } from '@playwright/test';
import { registerWebApp } from '@runclub/server/src/http/web-app';
import { startTestClub, type TestClub } from '@runclub/server/test/support/test-club';
import { createTestDatabase, type TestDatabase } from '@runclub/server/test/support/test-database';

const WEB_DIRECTORY = fileURLToPath(new URL('../../apps/mobile/dist/web', import.meta.url));

/** Lines that Chromium and Playwright log themselves. */
const BROWSER_MESSAGE = /^(Failed to load resource|Service Worker registration blocked)/;

interface TestFixtures {
  /** The web build that `club` serves. */
  webDirectory: string;
  club: TestClub;
  /** Fails the test on any warning, error or exception in the pages of a watched context. */
  watchConsole: (context: BrowserContext) => void;
  /** A page with storage of its own, as on another person's device. */
  otherPage: Page;
}

export const test = baseTest.extend<TestFixtures, { database: TestDatabase }>({
  database: [
    async ({}, provide) => {
      const database = await createTestDatabase();
      await provide(database);
      await database.drop();
    },
    { scope: 'worker' },
  ],
  webDirectory: WEB_DIRECTORY,
  club: async ({ database, webDirectory }, provide, testInfo) => {
    const club = await startTestClub(database, {
      configureApp: (app) => registerWebApp(app, webDirectory),
    });
    club.clock.start();
    await provide(club);
    if (testInfo.status !== testInfo.expectedStatus) console.error(club.logLines.join(''));
    await club.stop();
  },
  baseURL: ({ club }, provide) => provide(club.url),
  watchConsole: async ({}, provide) => {
    const problems: string[] = [];
    await provide((context) => {
      context.on('weberror', (webError) => problems.push(String(webError.error().stack)));
      context.on('console', (message) => {
        const isProblem = ['warning', 'error'].includes(message.type());
        if (isProblem && !BROWSER_MESSAGE.test(message.text())) problems.push(message.text());
      });
    });
    expect(problems).toEqual([]);
  },
  context: async ({ context, watchConsole }, provide) => {
    watchConsole(context);
    await provide(context);
  },
  otherPage: async ({ browser, baseURL, watchConsole }, provide) => {
    const context = await browser.newContext({ baseURL });
    watchConsole(context);
    await provide(await context.newPage());
    await context.close();
  },
});
