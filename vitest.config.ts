import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': `${import.meta.dirname}/apps/mobile/src` } },
  test: {
    include: [
      'packages/*/test/**/*.test.ts',
      'apps/desktop/test/**/*.test.ts',
      'apps/mobile/test/unit/**/*.test.ts',
    ],
    testTimeout: 60_000,
  },
});
