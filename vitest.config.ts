import { defineConfig } from 'vitest/config';
import { findPostgres } from './server/src/testing/postgres.ts';

// Loading the server afresh for each file would take longer than the tests do.
const shared = { testTimeout: 60_000, hookTimeout: 60_000, isolate: false, restoreMocks: true };
const server = { ...shared, include: ['server/src/**/*.test.ts'] };
const postgres = { ...server, name: 'postgres', env: {}, globalSetup: 'server/src/testing/postgresSetup.ts' };

export default defineConfig({
  test: {
    projects: [
      { test: { ...shared, name: 'core', include: ['core/src/**/*.test.ts'] } },
      { test: { ...server, name: 'sqlite' } },
      ...(findPostgres() ? [{ test: postgres }] : []),
    ],
  },
});
