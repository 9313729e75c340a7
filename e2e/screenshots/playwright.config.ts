import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testIgnore: [],
  timeout: 900_000,
  use: { ...baseConfig.use, deviceScaleFactor: 2 },
});
