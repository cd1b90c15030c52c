import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{common,core,server,sync-host,tools}/**/*.test.ts'],
    setupFiles: ['core/test/vitestSetup.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
