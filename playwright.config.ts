import { defineConfig } from '@playwright/test';

import { API_PORT, API_URL, APP_PORT, DATABASE_NAME } from './e2e/support/environment';
import { findChromiumPath } from './e2e/support/findChromiumPath';
import { getPythonPath, SERVER_DIRECTORY } from './scripts/virtualEnvironment';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/buildPreviewBundle.ts',
  // All tests share one server and database.
  workers: 1,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  // The demo weather follows the clock, so a spot's state can change mid-test on the hour.
  retries: process.env.CI ? 1 : 0,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${APP_PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    launchOptions: { executablePath: findChromiumPath() },
    screenshot: 'only-on-failure',
  },
  // One worker runs the projects in this order, so no test has written to the database before
  // those tagged @fresh-database.
  projects: [
    { name: 'fresh-database', grep: /@fresh-database/ },
    { name: 'shared-database', grepInvert: /@fresh-database/ },
  ],
  webServer: [
    {
      command: `"${getPythonPath()}" -m dev --test-database ${DATABASE_NAME}`,
      cwd: SERVER_DIRECTORY,
      env: { API_PORT },
      url: `${API_URL}/health`,
      timeout: 120_000,
    },
    {
      command: `npx expo start dev/preview --localhost --port ${APP_PORT}`,
      env: {
        EXPO_PUBLIC_API_URL: API_URL,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
      url: `http://localhost:${APP_PORT}/status`,
      reuseExistingServer: !process.env.CI,
      timeout: 120_000,
    },
  ],
});
