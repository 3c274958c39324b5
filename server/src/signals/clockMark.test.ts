import { statSync } from 'node:fs';
import { join } from 'node:path';
import { HOUR, SECOND } from '@fcl/core/time';
import { openContext } from '@fcl/server/openContext';
import { readSettings } from '@fcl/server/settings';
import { eventually } from '@fcl/server/testing/eventually';
import { newStorage } from '@fcl/server/testing/storage';
import { expect, onTestFinished, test, vi } from 'vitest';

test('after the system is set back an hour, a command and a restarted server carry on from the last time used', async () => {
  const settings = readSettings(await newStorage());
  const first = await openContext(settings, 'server');
  const usedAt = first.clock.now();
  const systemNow = Date.now;
  const setBack = vi.spyOn(Date, 'now').mockImplementation(() => systemNow() - HOUR);
  onTestFinished(() => setBack.mockRestore());
  await eventually(() => statSync(join(settings.dataDir, 'clock')).mtimeMs).toBeGreaterThan(usedAt);
  await first.close();

  for (const role of ['command', 'server']) {
    const next = await openContext(settings, role);
    expect(next.clock.now()).toBeGreaterThan(usedAt);
    expect(next.clock.now()).toBeLessThan(systemNow() + SECOND);
    await next.close();
  }
});
