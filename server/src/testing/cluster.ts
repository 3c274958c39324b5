import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createPostgresDatabase } from './postgres';
import { test as serverTest } from './serverTest';
import { TestClock } from './testClock';
import { startTestServer, TEST_START, type TestServer } from './testServer';

const postgresUrl = process.env.TEST_POSTGRES_URL;

/** Adds `startServer`, whose servers share one database and, unless given another, one clock. */
export const test = serverTest.extend<{ startServer: (clock?: TestClock) => Promise<TestServer> }>({
  async startServer({}, provide) {
    const dataDir = mkdtempSync(join(tmpdir(), 'fcl-test-'));
    const env = {
      FCL_DATA_DIR: dataDir,
      DATABASE_URL: postgresUrl && (await createPostgresDatabase(postgresUrl)),
    };
    const sharedClock = new TestClock(TEST_START);
    const servers: TestServer[] = [];
    await provide(async (clock = sharedClock) => {
      const server = await startTestServer({ clock, env });
      servers.push(server);
      return server;
    });
    for (const server of servers) await server.close();
    rmSync(dataDir, { recursive: true, force: true });
  },
});

/** Only PostgreSQL serves several processes at once. */
export const ON_POSTGRES = { skip: !postgresUrl };
