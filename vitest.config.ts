import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

const testTimeout = process.env.LONG_TESTS ? 30 * 60_000 : 120_000;

export default defineConfig({
  test: {
    // The default leaves a core idle, which on two cores is half the machine.
    maxWorkers: availableParallelism(),
    projects: [
      { test: { name: 'unit', include: ['packages/*/src/**/*.test.ts', 'scripts/*.test.ts'], testTimeout } },
      {
        test: {
          name: 'server',
          include: ['apps/server/**/*.test.ts', 'packages/client/test/*.test.ts'],
          // `npm run test:cluster` has the services for the first. The others use no database, or only the embedded one.
          exclude: process.env.TEST_POSTGRES_URL
            ? ['**/src/geo/**', '**/database.test.ts', '**/{survival,full-disk}.test.ts']
            : ['**/cluster.test.ts'],
          globalSetup: 'apps/server/test/global-setup.ts',
          setupFiles: 'apps/server/test/file-setup.ts',
          // Loading the server's libraries takes longer than most files' tests, so files share a worker's.
          isolate: false,
          execArgv: ['--max-semi-space-size=64'],
          testTimeout,
          hookTimeout: 120_000,
          expect: { poll: { timeout: 10_000 } },
        },
      },
    ],
  },
});
