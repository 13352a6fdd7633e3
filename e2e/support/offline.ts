import { expect, type Page } from '@playwright/test';

/** Waits until the browser has stored the app, a roster and the club's athletes. */
export async function waitForOfflineSession(page: Page) {
  const readCache = () => page.evaluate(() => localStorage.getItem('query-cache'));
  await expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe('activated');
  await expect.poll(readCache).toContain('"roster"');
  await expect.poll(readCache).toContain('"listClubAthletes"');
}
