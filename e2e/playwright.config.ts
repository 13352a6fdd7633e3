import { defineConfig } from '@playwright/test';
import { loadEnvironment } from '@runclub/server/src/settings';
import { getLaunchOptions } from './support/chromium';

loadEnvironment();

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: 'test-results',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: getLaunchOptions(),
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    // Far from the club's zone, so that any use of the device's zone shows as a wrong date.
    timezoneId: 'Asia/Tokyo',
    locale: 'en-US',
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
});
