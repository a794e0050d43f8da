import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { test as baseTest, expect } from '@playwright/test';

import { API_PORT, API_URL } from './environment';
import { getPythonPath, SERVER_DIRECTORY } from '../../scripts/virtualEnvironment';

const START_TIMEOUT_MS = 120_000;

// Both derive from E2E_API_PORT, so that parallel checkouts do not collide.
const ISOLATED_PORT = Number(API_PORT) + 2;
const ISOLATED_DATABASE_NAME = `enxuto_e2e_${API_PORT}_isolated`;
const ISOLATED_URL = `http://127.0.0.1:${ISOLATED_PORT}`;

/** Gives each test a new server and database, and routes the page's API requests to it. */
export const test = baseTest.extend({
  hasLaunchSpots: [true, { option: true }],
  isolatedServer: [
    async ({ context, request, hasLaunchSpots }, runTest) => {
      const spotsOption = hasLaunchSpots ? '--spots' : '--no-spots';
      const server = spawn(
        getPythonPath(),
        ['-m', 'dev', '--test-database', ISOLATED_DATABASE_NAME, spotsOption],
        {
          cwd: SERVER_DIRECTORY,
          env: { ...process.env, API_PORT: String(ISOLATED_PORT) },
          stdio: ['ignore', 'ignore', 'inherit'],
        },
      );
      const serverExit = once(server, 'exit');
      try {
        await expect(() => request.get(`${ISOLATED_URL}/health`)).toPass({
          intervals: [250],
          timeout: START_TIMEOUT_MS,
        });
        await context.route(`${API_URL}/**`, (route) =>
          route.continue({ url: route.request().url().replace(API_URL, ISOLATED_URL) }),
        );
        await runTest();
      } finally {
        server.kill();
        await serverExit;
      }
    },
    { auto: true, timeout: 2 * START_TIMEOUT_MS },
  ],
});
