const path = require('node:path');
const { defineConfig } = require('@playwright/test');

const { findChromium } = require('./test/browser/support/findChromium');

// Workers inherit the id. It keeps the databases and files of concurrent runs apart.
process.env.TEST_RUN_ID ??= `${Date.now().toString(36)}_${process.pid}`;

module.exports = defineConfig({
  projects: [
    { name: 'browser', testDir: 'test/browser' },
    { name: 'screenshots', testDir: 'test/screenshots', use: { deviceScaleFactor: 2 } },
  ],
  globalSetup: './test/browser/support/globalSetup.js',
  outputDir: path.join('test-results', process.env.TEST_RUN_ID),
  // Node loads the ES modules in dev/ itself.
  build: { external: ['**/*.mjs'] },
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
    locale: 'en-HK',
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    timezoneId: 'Asia/Hong_Kong',
    viewport: { width: 390, height: 844 },
  },
});
