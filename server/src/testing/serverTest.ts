import { test as base } from 'vitest';
import { startTestServer, type TestServer } from './testServer';

/** Vitest's `test`, with a fresh `server` for each test that asks for one. */
export const test = base.extend<{ server: TestServer }>({
  async server({}, provide) {
    const server = await startTestServer();
    await provide(server);
    await server.close();
  },
});
