import { defineConfig } from '@playwright/test';
import { getLaunchOptions, PHONE_CONTEXT } from './scripts/web/chromium.mjs';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: { ...PHONE_CONTEXT, launchOptions: getLaunchOptions(), actionTimeout: 30_000 },
});
