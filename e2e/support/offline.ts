import { expect, type Page } from '@playwright/test';

/** The text of every query that the app has stored. */
export function readStoredCache(page: Page) {
  return page.evaluate(() =>
    Object.entries(localStorage)
      .filter(([key]) => key.startsWith('query-cache'))
      .join(),
  );
}

/** Waits until the browser has stored the app, a roster and the club's athletes. */
export async function waitForOfflineSession(page: Page) {
  await expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe('activated');
  await expect.poll(() => readStoredCache(page)).toContain('"roster"');
  await expect.poll(() => readStoredCache(page)).toContain('"listClubAthletes"');
}

/** The server handles each call to `functionName`, and the connection breaks before the reply. */
export function loseReplies(page: Page, functionName: string, options: { times?: number } = {}) {
  return page.route(
    `**/api/${functionName}`,
    async (route) => {
      await route.fetch();
      await route.abort('connectionreset');
    },
    options,
  );
}
