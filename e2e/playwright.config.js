import { defineConfig } from '@playwright/test';
import { getLaunchOptions, VIEWPORTS } from './support/browserOptions.js';

const SCREENSHOT_VIEWPORTS = { ...VIEWPORTS, largeText: VIEWPORTS.phone };

// PREVIEW_URL points the tests at a running preview instead of a fresh export.
const PREVIEW_URL = process.env.PREVIEW_URL;
const SCREENSHOT_SIZES = process.env.SCREENSHOT_SIZES ?? 'phone,tablet';

const exportServer = {
  command: 'node ../dev/servePreviewExport.js',
  // Playwright passes the named group to its workers as PREVIEW_URL.
  wait: { stdout: /Preview export on (?<preview_url>\S+)/ },
  timeout: 600_000,
};

export default defineConfig({
  outputDir: 'test-results',
  reporter: 'list',
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  webServer: PREVIEW_URL ? undefined : exportServer,
  use: {
    baseURL: PREVIEW_URL,
    viewport: VIEWPORTS.phone,
    actionTimeout: 15_000,
    launchOptions: getLaunchOptions(),
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'flows', testDir: 'flows' },
    ...SCREENSHOT_SIZES.split(',').map((sizeName) => ({
      name: `screenshots-${sizeName}`,
      testDir: 'screenshots',
      timeout: 300_000,
      use: { viewport: SCREENSHOT_VIEWPORTS[sizeName], isSeeded: true },
    })),
  ],
});
