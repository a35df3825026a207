import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { CHROMIUM_FLAGS, findHeadlessShell } from './scripts/chromium';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/global-setup.ts',
  fullyParallel: true,
  // The server needs the other core.
  workers: Math.max(2, availableParallelism() - 1),
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    // Layout is the same, and a map drawn with no GPU costs a quarter. Tests that leave pictures use 1.
    deviceScaleFactor: 0.5,
    colorScheme: 'dark',
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    // Filling the offline cache is slow, so only tests of it turn it on.
    serviceWorkers: 'block',
    // With no GPU, a map that glides takes a whole core. Tests of motion turn it back on.
    reducedMotion: 'reduce',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findHeadlessShell() ?? process.env.CHROMIUM_PATH, args: CHROMIUM_FLAGS },
  },
});
