import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  oxc: { decorator: { legacy: true, emitDecoratorMetadata: true } },
  test: {
    include: ['test/**/*.test.ts'],
    exclude: ['test/production/**'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
    // Each worker has a server with its own connections to PostgreSQL, which allows 100 by default.
    maxWorkers: Math.min(4, availableParallelism()),
  },
});
