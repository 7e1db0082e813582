import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // No test replaces a module or keeps state in one, so the files of a worker share their imports.
    isolate: false,
    projects: [
      {
        extends: true,
        test: {
          name: 'packages',
          include: ['{packages,tools}/**/*.test.ts', 'apps/mobile/dev/**/*.test.ts'],
          testTimeout: 30_000,
        },
      },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['apps/server/**/*.test.{ts,tsx}'],
          globalSetup: 'apps/server/test/globalSetup.ts',
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
    ],
  },
});
