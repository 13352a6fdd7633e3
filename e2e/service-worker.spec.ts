import { cp, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, type Page } from '@playwright/test';
import { clickButton } from './support/actions';
import { test as baseTest } from './support/fixtures';

/** Serves a copy of the build, without the compressed files, so that a test can change it. */
const test = baseTest.extend({
  webDirectory: async ({ webDirectory }, provide, testInfo) => {
    const copyDirectory = testInfo.outputPath('web');
    await cp(webDirectory, copyDirectory, {
      recursive: true,
      filter: (path) => !/\.(br|gz)$/.test(path),
    });
    await provide(copyDirectory);
  },
});

test.use({ serviceWorkers: 'allow' });

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe('activated');
});

async function replaceInFile(filePath: string, pattern: string, replacement: string) {
  await writeFile(filePath, (await readFile(filePath, 'utf8')).replace(pattern, replacement));
}

/** Changes index.html and its revision in the worker's manifest, as a new build does. */
async function publishRelease(webDirectory: string) {
  await replaceInFile(join(webDirectory, 'index.html'), '<body>', '<body data-release="next">');
  await replaceInFile(join(webDirectory, 'service-worker.js'), '"index.html",revision:"', '$&next');
}

/** Headless Chromium never hides a page by itself. */
function hidePage(page: Page) {
  return page.evaluate(() => {
    Object.defineProperty(document, 'hidden', { value: true });
    document.dispatchEvent(new Event('visibilitychange'));
  });
}

/** If a request coincides with the switch, Chromium postpones it, so the timeout is long. */
function expectNextRelease(page: Page) {
  return expect(page.locator('body')).toHaveAttribute('data-release', 'next', { timeout: 60_000 });
}

function hasWaitingWorker(page: Page) {
  return page.evaluate(async () => (await navigator.serviceWorker.ready).waiting !== null);
}

test('an untouched page switches to a new release by itself', async ({ page, webDirectory }) => {
  await publishRelease(webDirectory);

  await page.evaluate(() => window.dispatchEvent(new Event('online')));

  await expectNextRelease(page);
});

test('a page that is opened after a release switches to it', async ({ page, webDirectory }) => {
  await publishRelease(webDirectory);

  await page.reload();

  await expectNextRelease(page);
});

test('a new release waits until the typed text is gone', async ({ page, webDirectory }) => {
  await clickButton(page, 'Sign in');
  await page.getByLabel('Email').fill('half.typed@');
  await publishRelease(webDirectory);

  await hidePage(page);
  await expect.poll(() => hasWaitingWorker(page)).toBe(true);
  await expect(page.getByLabel('Email')).toHaveValue('half.typed@');

  await page.goBack();
  await expect(page.getByLabel('Email')).toHaveCount(0);
  expect(await hasWaitingWorker(page)).toBe(true);
  await hidePage(page);
  await expectNextRelease(page);
});

test('the server’s own addresses bypass the service worker', async ({ page }) => {
  for (const path of ['/api/me', '/health', '/media/a', '/feeds/a', '/pay/a?b=c', '/dev/inbox']) {
    const response = await page.goto(path, { waitUntil: 'commit' });
    expect(response.fromServiceWorker(), path).toBe(false);
  }
});
