import { serveCommand, SLOW } from '@fcl/server/testing/commandLine';
import { fillDisk } from '@fcl/server/testing/databaseFaults';
import { eventually } from '@fcl/server/testing/eventually';
import { newStorage } from '@fcl/server/testing/storage';
import { test } from 'vitest';

const ON_LINUX_WITH_SQLITE = {
  ...SLOW,
  skip: process.platform !== 'linux' || !!process.env.TEST_POSTGRES_URL,
};

test(
  'the health check fails while the disk is full, and passes once there is room',
  ON_LINUX_WITH_SQLITE,
  async () => {
    const { child, url } = await serveCommand(await newStorage());
    const status = async () => (await fetch(`${url}/health`)).status;
    const makeRoom = fillDisk(child.pid);
    await eventually(status).toBe(503);
    makeRoom();
    await eventually(status).toBe(200);
  },
);
