import { test as serverTest } from './serverTest';
import { newStorage } from './storage';
import { TestClock } from './testClock';
import { startTestServer, TEST_START, type TestServer } from './testServer';

/** Adds `startServer`, whose servers share one database and, unless given another, one clock. */
export const test = serverTest.extend<{ startServer: (clock?: TestClock) => Promise<TestServer> }>({
  async startServer({}, provide) {
    const env = await newStorage();
    const sharedClock = new TestClock(TEST_START);
    const servers: TestServer[] = [];
    await provide(async (clock = sharedClock) => {
      const server = await startTestServer({ clock, env });
      servers.push(server);
      return server;
    });
    for (const server of servers) await server.close();
  },
});

/** Only PostgreSQL serves several processes at once. */
export const ON_POSTGRES = { skip: !process.env.TEST_POSTGRES_URL };
