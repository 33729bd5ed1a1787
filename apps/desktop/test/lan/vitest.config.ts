import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    root: import.meta.dirname,
    include: ['*.check.ts'],
    testTimeout: 90_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
