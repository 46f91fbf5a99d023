import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { findChromium } from './e2e/support/findChromium';

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'output/test-results',
  globalSetup: './e2e/support/globalSetup.ts',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  // Each worker has a server with its own connections to PostgreSQL, which allows 100 by default.
  workers: Math.min(4, availableParallelism()),
  // The report lists a test that needed its retry as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
  },
  projects: [
    { name: 'browser', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots/*.capture.ts' },
  ],
});
