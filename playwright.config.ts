import { defineConfig } from '@playwright/test';
import { getLaunchOptions, VIEWPORTS } from './e2e/support/browser';
import { STUB_ENGINE_URL } from './e2e/support/servers';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: STUB_ENGINE_URL,
    locale: 'en-US',
    hasTouch: true,
    isMobile: true,
    launchOptions: getLaunchOptions(),
  },
  projects: [
    { name: 'phone', testMatch: '*.spec.ts', use: { viewport: VIEWPORTS.phone } },
    { name: 'tablet', testMatch: '*.spec.ts', use: { viewport: VIEWPORTS.tabletLandscape } },
    { name: 'screenshots', testMatch: 'captureScreenshots.ts' },
  ],
  webServer: {
    command: 'npx tsx e2e/support/startServers.ts',
    url: STUB_ENGINE_URL,
    reuseExistingServer: Boolean(process.env.PREVIEW_URL),
    timeout: 600_000,
  },
});
