import { withRests } from '@fcl/server/giveWay';
import { Refused } from '@fcl/server/refused';

/** Well under the gap between the quickest bids, so that they do not queue up behind the slices. */
const SLICE_MS = 3;

export async function collectInSlices<Item>(source: Iterable<Item>): Promise<Item[]> {
  const items: Item[] = [];
  for await (const item of withRests(source, SLICE_MS)) items.push(item);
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
