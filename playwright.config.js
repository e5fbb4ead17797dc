import { execFileSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';
import {
  API_PORT,
  API_URL,
  DATABASE_NAME,
  PREVIEW_PORT,
  PREVIEW_URL,
} from './__tests__/e2e/support/settings';

const chromiumPath =
  process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();

export default defineConfig({
  outputDir: `test-results/${API_PORT}`,
  globalSetup: './__tests__/e2e/support/globalSetup.js',
  reporter: 'list',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: PREVIEW_URL,
    locale: 'en-GB',
    timezoneId: 'Asia/Ho_Chi_Minh',
    viewport: { width: 390, height: 844 },
    // A modal of react-native-web keeps the focus while it fades out, which can drop a click.
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: chromiumPath, args: ['--disable-gpu', '--disable-quic'] },
  },
  projects: [
    { name: 'e2e', testDir: '__tests__/e2e' },
    { name: 'screenshots-vi', testDir: '__tests__/screenshots', use: { locale: 'vi-VN' } },
    { name: 'screenshots-en', testDir: '__tests__/screenshots' },
    { name: 'benchmark', testDir: 'benchmarks', fullyParallel: false, timeout: 600_000 },
  ],
  webServer: [
    {
      command: `server/.venv/bin/python -m dev.server --database ${DATABASE_NAME} --port ${API_PORT} --reset`,
      url: `${API_URL}/health`,
      timeout: 300_000,
      reuseExistingServer: !process.env.CI,
    },
    {
      command: `node dev/preview/serve.mjs --production --port ${PREVIEW_PORT} --api-url ${API_URL}`,
      url: PREVIEW_URL,
    },
  ],
});
