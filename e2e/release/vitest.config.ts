import { defineConfig } from 'vitest/config';
import browserTests from '../vitest.config.ts';

export default defineConfig({
  test: {
    ...browserTests.test,
    include: ['release/*.check.ts'],
    // Each route installs and builds from nothing.
    testTimeout: 20 * 60_000,
  },
});
