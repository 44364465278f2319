import { existsSync } from 'node:fs';
import path from 'node:path';
import { defineConfig } from '@playwright/test';
import { apiUrl, previewUrl } from './support/servers';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const SERVER_START_TIMEOUT_MS = 600_000;

function findChromium(): string {
  const searchPath: string = process.env.PATH ?? '';
  const executablePath = searchPath
    .split(path.delimiter)
    .flatMap((directory) => CHROMIUM_NAMES.map((name) => path.join(directory, name)))
    .find((candidate) => existsSync(candidate));
  if (!executablePath) {
    throw new Error(`PATH has none of ${CHROMIUM_NAMES.join(', ')}; set CHROMIUM_PATH`);
  }
  return executablePath;
}

const apiServer = {
  name: 'api',
  command: 'go run ./dev/cmd/devserver',
  cwd: path.join(__dirname, '../../server'),
  url: `${apiUrl.origin}/readyz`,
  timeout: SERVER_START_TIMEOUT_MS,
  env: {
    HTTP_ADDR: apiUrl.host,
    DATABASE_URL:
      process.env.E2E_DATABASE_URL ??
      'postgres://postgres@127.0.0.1:5432/sankalp_e2e?sslmode=disable',
    RESET_DATABASE: 'true',
    LOG_LEVEL: 'warn',
    // The demo keeps a monthly contest open in every stage, so that no entry could be late.
    DEMO_DATA: 'false',
  },
};

const previewServer = {
  name: 'preview',
  command: 'npm run preview:export && npm run preview:serve',
  cwd: path.join(__dirname, '..'),
  url: previewUrl.origin,
  timeout: SERVER_START_TIMEOUT_MS,
  env: { PREVIEW_PORT: previewUrl.port },
};

export default defineConfig({
  testIgnore: ['benchmarks/**', 'screenshots/**'],
  outputDir: '../test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  webServer: [
    ...(process.env.E2E_API_URL ? [] : [apiServer]),
    ...(process.env.E2E_PREVIEW_URL ? [] : [previewServer]),
  ],
  use: {
    baseURL: previewUrl.origin,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
      // Skia needs WebGL, and a phone plays audio without a user gesture.
      args: ['--enable-unsafe-swiftshader', '--autoplay-policy=no-user-gesture-required'],
    },
  },
});
