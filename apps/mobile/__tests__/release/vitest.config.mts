import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['apps/mobile/__tests__/release/*.spec.ts'],
    globalSetup: 'e2e/support/global-setup.ts',
    testTimeout: 120_000,
    hookTimeout: 120_000,
    // Each step builds on the one before.
    bail: 3,
  },
});
