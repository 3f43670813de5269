import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{app,core,server,dev,bench,test}/**/*.test.ts'],
    // A test server holds up to 19 connections, and PostgreSQL allows 100 by default.
    maxWorkers: Math.min(4, availableParallelism()),
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
