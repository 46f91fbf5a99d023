import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/production/*.test.ts'],
    globalSetup: 'test/production/install-build.ts',
    testTimeout: 120_000,
    hookTimeout: 120_000,
    maxWorkers: 2,
  },
});
