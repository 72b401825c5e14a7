import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './test/support/chromium.js';

export default defineConfig({
  testDir: 'test/browser',
  // Node runs these modules as they are, so Babel would only slow each worker's start.
  build: { external: ['**/*.js'] },
  fullyParallel: true,
  // Two workers leave two cores partly idle, as tests wait for animations.
  workers: 3,
  // A test that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 90000,
  expect: { timeout: 20000 },
  reporter: 'list',
  use: {
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width: 390, height: 844 },
    actionTimeout: 20000,
    // Precaching would cost every test seconds. Tests that need it allow it.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
});
