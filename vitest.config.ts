import { availableParallelism } from 'node:os';
import { defaultExclude, defineConfig } from 'vitest/config';

/** Files share their loaded modules, since loading the server takes seconds. One that mocks a module needs its own. */
const isolated = '**/*.isolated.test.ts';
const patience = { testTimeout: 60_000, hookTimeout: 60_000 };

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          ...patience,
          name: 'shared',
          include: ['**/*.test.ts'],
          exclude: [...defaultExclude, isolated],
          isolate: false,
        },
      },
      { test: { ...patience, name: 'isolated', include: [isolated] } },
    ],
    // A test server holds up to 19 connections, and PostgreSQL allows 100 by default.
    maxWorkers: Math.min(4, availableParallelism()),
  },
});
