import {availableParallelism} from 'node:os';

import {defineConfig} from '@playwright/test';

import {CHROMIUM_LAUNCH_OPTIONS} from './support/chromium.js';

export default defineConfig({
  globalSetup: './support/globalSetup.js',
  outputDir: '../test-results',
  // Each worker's server takes up to 17 of PostgreSQL's default 100 connections.
  workers: Math.min(4, availableParallelism()),
  reporter: 'list',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: {timeout: 20_000},
  use: {
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
    viewport: {width: 390, height: 844},
    locale: 'en-US',
    timezoneId: 'America/New_York',
    contextOptions: {reducedMotion: 'reduce'},
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    {name: 'flows', testMatch: '*.spec.js'},
    {name: 'screens', testMatch: '*.screens.js'},
    {
      name: 'screenshots',
      testMatch: '*.screens.js',
      timeout: 300_000,
      use: {shouldSaveScreenshots: true},
    },
  ],
});
