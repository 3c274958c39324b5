import { expect, onTestFinished, test, vi } from 'vitest';
import { Chores } from './chores';

test('a failing chore is retried each second, and each run of failures is logged once', async () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const log = vi.spyOn(console, 'error').mockImplementation(() => undefined);
  const chore = vi.fn();
  const chores = new Chores();
  chores.add('sweep', chore);
  chores.start();

  for (const outcome of ['mockRejectedValue', 'mockResolvedValue', 'mockRejectedValue']) {
    chore[outcome](new Error('The database is down.'));
    await vi.advanceTimersByTimeAsync(3000);
  }
  await chores.stop();
  expect([chore.mock.calls.length, log.mock.calls.length]).toEqual([9, 2]);
});
