import { limitOn } from '@fcl/core/draft/instructions';
import type { Instructions } from '@fcl/core/protocol/draftInstructions';

export interface PlanEntry {
  playerId: string;
  limit: number | null;
}

/** Puts a player where another stands. Those in between close up. */
export function moveInQueue(queue: readonly string[], playerId: string, placeOfId: string): string[] {
  const [from, to] = [queue.indexOf(playerId), queue.indexOf(placeOfId)];
  const moved = [...queue];
  if (from >= 0 && to >= 0) moved.splice(to, 0, ...moved.splice(from, 1));
  return moved;
}

/** New players join the queue's end. An entry without a limit leaves the player's limit as it is. */
export function addToPlan({ queue, ceilings }: Instructions, entries: readonly PlanEntry[]) {
  const byPlayer = new Map(ceilings.map((ceiling) => [ceiling.playerId, ceiling]));
  for (const { playerId, limit } of entries)
    if (limit !== null && limit !== byPlayer.get(playerId)?.amount)
      byPlayer.set(playerId, { ...byPlayer.get(playerId), playerId, amount: limit });
  return {
    queue: [...new Set([...queue, ...entries.map(({ playerId }) => playerId)])],
    ceilings: [...byPlayer.values()],
  };
}

/** His limits go with him, so that nothing is bid for a player who was struck off. */
export const removeFromPlan = ({ queue, ceilings, matchLimits }: Instructions, playerId: string) => ({
  queue: queue.filter((id) => id !== playerId),
  ceilings: ceilings.filter((limit) => limit.playerId !== playerId),
  matchLimits: matchLimits.filter((limit) => limit.playerId !== playerId),
});

/** A suggested price for each queued player who is still to be sold and has no limit. */
export const missingLimits = (
  { queue, ceilings }: Instructions,
  prices: ReadonlyMap<string, number>,
): PlanEntry[] =>
  queue.flatMap((playerId) => {
    const limit = prices.get(playerId);
    return limit === undefined || limitOn(ceilings, playerId) ? [] : { playerId, limit };
  });
