import {availableParallelism} from 'node:os';
import {MINUTE, SECOND} from '@douz/domain/rules/time';
import {defineConfig} from '@playwright/test';
import {launchOptions} from './harness/chromium';

// Generous, for a busy machine: a test that passes never waits this long.
const PATIENCE = 45 * SECOND;
const SCREENS = '**/screens.spec.ts';

export default defineConfig({
  globalSetup: './harness/build.ts',
  fullyParallel: true,
  // Each worker runs a browser, a server and a database.
  workers: Math.min(4, availableParallelism()),
  timeout: 5 * MINUTE,
  expect: {timeout: PATIENCE},
  reporter: 'list',
  reportSlowTests: null,
  use: {launchOptions, actionTimeout: PATIENCE, screenshot: 'only-on-failure'},
  projects: [
    {name: 'tests', testIgnore: SCREENS},
    {name: 'screens', testMatch: SCREENS, use: {deviceScaleFactor: 2}},
  ],
});
