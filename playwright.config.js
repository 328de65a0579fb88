const { defineConfig } = require('@playwright/test');

const { launchOptions } = require('./test/support/browser');

module.exports = defineConfig({
  projects: [
    { name: 'journeys', testDir: 'test/journeys' },
    { name: 'screens', testDir: 'test/screens' },
  ],
  fullyParallel: true,
  workers: '75%',
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { launchOptions, actionTimeout: 15_000 },
});
