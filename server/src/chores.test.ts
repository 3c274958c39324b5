import { expect, onTestFinished, test, vi } from 'vitest';
import { Chores } from './chores';
import { log } from './log';

test('a failing chore is retried each second, and each run of failures is logged once', async () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const logged = vi.spyOn(log, 'error').mockImplementation(() => undefined);
  const chore = vi.fn();
  const chores = new Chores();
  chores.add('sweep', chore);
  chores.start();

  for (const outcome of ['mockRejectedValue', 'mockResolvedValue', 'mockRejectedValue']) {
    chore[outcome](new Error('The database is down.'));
    await vi.advanceTimersByTimeAsync(3000);
  }
  await chores.stop();
  expect([chore.mock.calls.length, logged.mock.calls.length]).toEqual([9, 2]);
});
