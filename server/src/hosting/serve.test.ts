import { listBackups } from '@fcl/server/backup/automaticBackups';
import { readSettings } from '@fcl/server/settings';
import { serveCommand, SLOW } from '@fcl/server/testing/commandLine';
import { eventually } from '@fcl/server/testing/eventually';
import { beginSignIn, postForm } from '@fcl/server/testing/signIn';
import { newStorage } from '@fcl/server/testing/storage';
import { describe, expect, test } from 'vitest';

describe.skipIf(process.env.TEST_POSTGRES_URL)('fcl serve on SQLite', SLOW, () => {
  test('names the running server to a second one, and starts again after a crash', async () => {
    const storage = await newStorage();
    const first = await serveCommand(storage);
    await expect(serveCommand(storage)).rejects.toThrow(
      `process ${first.child.pid}, at http://localhost:${first.port}`,
    );

    first.child.kill('SIGKILL');
    await first.exited;
    const next = await serveCommand(storage);
    expect((await fetch(`${next.url}/health`)).status).toBe(200);
  });

  test('backs up by itself, and goes on signing people in once its console is closed', async () => {
    const storage = await newStorage();
    const server = await serveCommand(storage);
    await eventually(() => listBackups(readSettings(storage))).toMatchObject([{ isWhole: true }]);

    server.child.stdout.destroy();
    server.child.stderr.destroy();
    server.child.kill('SIGHUP');
    for (const email of ['asha@example.com', 'ben@example.com', 'chitra@example.com'])
      expect((await postForm(beginSignIn(server).pageUrl, { email })).status).toBe(303);
    server.child.kill('SIGTERM');
    expect(await server.exited).toEqual([0, null]);
  });
});
