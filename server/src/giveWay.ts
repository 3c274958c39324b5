import { performance } from 'node:perf_hooks';
import { setTimeout } from 'node:timers/promises';

export const WORK_BETWEEN_RESTS_MS = 10;
const LONGEST_REST_MS = 20;
/** An event loop busier than this over a rest had other work to do. */
const BUSY_SHARE = 0.4;

/** Rests until whatever queued up meanwhile has been served. One turn of the event loop is too few for a bid. */
export async function giveWay(): Promise<void> {
  const until = performance.now() + LONGEST_REST_MS;
  while (performance.now() < until) {
    const before = performance.eventLoopUtilization();
    await setTimeout(1);
    if (performance.eventLoopUtilization(before).utilization < BUSY_SHARE) return;
  }
}

/** Passes on the items of a long job, and gives way whenever making and using them has taken long enough. */
export async function* withRests<Item>(
  items: Iterable<Item>,
  workMs = WORK_BETWEEN_RESTS_MS,
): AsyncGenerator<Item> {
  let restedAt = performance.now();
  for (const item of items) {
    yield item;
    if (performance.now() - restedAt < workMs) continue;
    await giveWay();
    restedAt = performance.now();
  }
}
