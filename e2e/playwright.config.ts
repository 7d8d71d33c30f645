import {defineConfig} from '@playwright/test';
import {browserOptions} from '../scripts/find-browser.ts';

export default defineConfig({
  testMatch: '*.flow.ts',
  outputDir: '../test-results',
  reporter: 'list',
  workers: 2,
  timeout: 120_000,
  expect: {timeout: 20_000},
  use: {
    launchOptions: browserOptions(),
    viewport: {width: 390, height: 844},
    // Far from New York, so that any use of the device's own zone shows.
    timezoneId: 'Asia/Tokyo',
    actionTimeout: 20_000,
  },
});
