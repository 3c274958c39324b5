import { setImmediate as yieldToRooms } from 'node:timers/promises';
import { Refused } from '@fcl/server/refused';

/** The longest that other rooms are kept waiting. */
const SLICE_MS = 1;

export async function collectInSlices<Item>(source: Iterable<Item>): Promise<Item[]> {
  const items: Item[] = [];
  let sliceStartedAt = performance.now();
  for (const item of source) {
    items.push(item);
    if (performance.now() - sliceStartedAt < SLICE_MS) continue;
    await yieldToRooms();
    sliceStartedAt = performance.now();
  }
  return items;
}

const busyUserIds = new Set<string>();

/** A user plays one draft ahead at a time, so that nobody can crowd out the live rooms. */
export async function aloneFor(userId: string, work: () => Promise<void>): Promise<void> {
  if (busyUserIds.has(userId))
    throw new Refused(409, {
      code: 'alreadySkipping',
      message: 'A draft of yours is already skipping ahead.',
    });
  busyUserIds.add(userId);
  await work().finally(() => busyUserIds.delete(userId));
}
