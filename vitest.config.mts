import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,server,tools}/**/*.test.ts', 'tests/core/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
