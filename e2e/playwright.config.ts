import { defineConfig } from '@playwright/test';
import which from 'which';

export default defineConfig({
  outputDir: '../test-results',
  workers: 1,
  forbidOnly: true,
  reporter: 'list',
  // The first page load makes Vite bundle the dependencies.
  timeout: 300_000,
  expect: { timeout: 30_000 },
  use: {
    launchOptions: { executablePath: which.sync(process.env.CHROMIUM_PATH ?? 'chromium') },
    viewport: { width: 390, height: 800 },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
