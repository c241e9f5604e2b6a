import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // A zone far from every test company's, so that code which uses the process's zone fails.
    env: { TZ: 'Pacific/Honolulu' },
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // Each worker runs a server with up to 17 connections, and PostgreSQL allows 100 by default.
    maxWorkers: 3,
    projects: [
      { extends: true, test: { name: 'unit', include: ['{core,backend,dev,bench}/**/*.test.ts'], isolate: false } },
      {
        // The phone replaces Intl with polyfills, which must give the same results as the server's Intl.
        extends: true,
        test: {
          name: 'intl-polyfills',
          include: ['core/src/{calendar,formatting,pricing/companyWeek}.test.ts'],
          setupFiles: 'frontend/src/services/native/intlPolyfills.ts',
        },
      },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['test/server/**/*.test.ts'],
          isolate: false,
        },
      },
    ],
  },
});
