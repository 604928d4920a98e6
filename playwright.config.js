const { defineConfig } = require('@playwright/test');
const { findChromium } = require('./e2e/support/chromium');

module.exports = defineConfig({
  testDir: 'e2e',
  outputDir: 'build/e2e-results',
  globalSetup: './e2e/support/globalSetup.js',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  workers: 1,
  timeout: 120000,
  expect: { timeout: 15000 },
  use: {
    viewport: { width: 390, height: 844 },
    timezoneId: 'UTC',
    actionTimeout: 15000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'journeys', testMatch: /e2e\/[^/]+\.spec\.js$/ },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
  ],
});
