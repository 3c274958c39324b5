import { TestClock } from '@fcl/server/testing/testClock';
import { startTestServer } from '@fcl/server/testing/testServer';
import { test as base, expect } from '@playwright/test';
import { calmHand } from './calmHand';
import { signedInStorage } from './signedInStorage';

export { expect };

export const test = base.extend({
  /** The real server, on a clock that runs and that `server.advance` pushes on. */
  async server({}, provide) {
    const server = await startTestServer({ clock: new TestClock() });
    server.app.chores.start();
    await provide(server);
    await server.close();
  },

  /** Opens a path in a browser of its own, signed in as `user` if there is one. */
  async open({ browser, server }, provide) {
    const devices = [];
    const faults = [];
    await provide(async (user, path = '/', { origin = server.url, hasty = false, ...options } = {}) => {
      const storageState = user ? signedInStorage(origin, user.token) : undefined;
      const device = await browser.newContext({ baseURL: origin, storageState, ...options });
      devices.push(device);
      if (!hasty) await device.addInitScript(calmHand);
      device.on('weberror', (thrown) => faults.push(thrown.error().stack));
      device.on('request', (request) => {
        if (request.url().startsWith('http') && !request.url().startsWith(origin)) faults.push(request.url());
      });
      const page = await device.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(devices.map((device) => device.close()));
    expect(faults, 'uncaught errors and calls to other origins').toEqual([]);
  },
});
