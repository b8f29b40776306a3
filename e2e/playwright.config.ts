import { defineConfig } from '@playwright/test';
import which from 'which';
import { API_PORT, API_URL, PREVIEW_PORT, PREVIEW_URL } from './support/environment';

export default defineConfig({
  projects: [
    { name: 'tests', testDir: 'tests' },
    { name: 'benchmarks', testDir: 'benchmarks', timeout: 600_000 },
    { name: 'screenshots', testDir: 'screenshots', timeout: 600_000 },
  ],
  outputDir: '../test-results',
  fullyParallel: true,
  workers: 3,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: ['--font-render-hinting=none'],
    },
  },
  webServer: [
    {
      command:
        'poetry -P backend run python -m dev.backend.temporary_database python -m dev.backend',
      cwd: '..',
      env: { HOST: '127.0.0.1', PORT: String(API_PORT), PUBLIC_BASE_URL: API_URL },
      url: `${API_URL}/health`,
      // SIGINT lets the command drop its database.
      gracefulShutdown: { signal: 'SIGINT', timeout: 10_000 },
    },
    {
      command: `serve dev/frontend/dist --listen tcp://127.0.0.1:${PREVIEW_PORT} --no-clipboard --no-compression`,
      cwd: '..',
      env: { NO_UPDATE_CHECK: '1' },
      url: PREVIEW_URL,
    },
  ],
});
