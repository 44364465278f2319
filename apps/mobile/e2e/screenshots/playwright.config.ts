import { defineConfig } from '@playwright/test';
import path from 'node:path';
import baseConfig from '../playwright.config';

export default defineConfig({
  ...baseConfig,
  testIgnore: [],
  outputDir: path.join(__dirname, '../../test-results'),
  timeout: 900_000,
});
