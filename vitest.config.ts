import { defineConfig } from 'vitest/config';
import { findPostgres } from './server/src/testing/postgres.ts';

const timeouts = { testTimeout: 60_000, hookTimeout: 60_000 };
const server = { ...timeouts, include: ['server/src/**/*.test.ts'] };
const postgres = { ...server, name: 'postgres', env: {}, globalSetup: 'server/src/testing/postgresSetup.ts' };

export default defineConfig({
  test: {
    projects: [
      { test: { ...timeouts, name: 'core', include: ['core/src/**/*.test.ts'], isolate: false } },
      { test: { ...server, name: 'sqlite' } },
      ...(findPostgres() ? [{ test: postgres }] : []),
    ],
  },
});
