import type { DraftEvent } from '@fcl/core/protocol/draftEvents';
import type { Instructions, Limit, StoredInstructions } from '@fcl/core/protocol/draftInstructions';
import type { DraftState } from '@fcl/core/protocol/draftState';
import { isDrafted } from './availablePlayers';
import type { DraftPool, RoomFacts } from './room';

export const limitOn = <Kind extends Limit>(limits: readonly Kind[] | undefined, playerId: string) =>
  limits?.find((limit) => limit.playerId === playerId);

export const firstQueuedPlayerId = (state: DraftState, teamId: string, { instructions, pool }: RoomFacts) =>
  instructions.get(teamId)?.queue.find((playerId) => pool.byId.has(playerId) && !isDrafted(state, playerId));

/**
 * What to keep when a manager saves: each player once, and none from outside the pool.
 * A ceiling keeps its place in a tie unless its amount changed.
 */
export function reviseInstructions(
  stored: StoredInstructions,
  wanted: Instructions,
  pool: DraftPool,
  now: number,
): StoredInstructions {
  const tidy = (limits: Limit[]) =>
    [...new Map(limits.map(({ playerId, amount }) => [playerId, { playerId, amount }])).values()].filter(
      ({ playerId }) => pool.byId.has(playerId),
    );
  const earlier = new Map(stored.ceilings.map((ceiling) => [ceiling.playerId, ceiling]));
  return {
    queue: [...new Set(wanted.queue)].filter((playerId) => pool.byId.has(playerId)),
    ceilings: tidy(wanted.ceilings).map((ceiling) => {
      const before = earlier.get(ceiling.playerId);
      return before?.amount === ceiling.amount ? before : { ...ceiling, setAt: now };
    }),
    matchLimits: tidy(wanted.matchLimits),
  };
}

/** The players that an event takes off each of a team's lists, lest an undone move be made again at once. */
function withdrawnBy(
  event: DraftEvent,
  teamId: string,
  { ceilings }: Instructions,
): Partial<Record<keyof Instructions, string[]>> | null {
  if (event.type === 'pass' || event.type === 'bidVoided') {
    // A ceiling that was outbid stays, since it still caps what auto mode would match.
    const isOutbid = event.type === 'pass' && (limitOn(ceilings, event.playerId)?.amount ?? 0) <= event.price;
    return event.teamId === teamId && !isOutbid ? { ceilings: [event.playerId] } : null;
  }
  if (event.type !== 'revert') return null;
  const everyone = event.undone.map(({ playerId }) => playerId);
  const own = event.undone.filter((pick) => pick.teamId === teamId || pick.turnTeamId === teamId);
  return { queue: own.map(({ playerId }) => playerId), ceilings: everyone, matchLimits: everyone };
}

/** A team's instructions once an event has happened: the very same object if it changed nothing. */
export function instructionsAfter(
  stored: StoredInstructions,
  teamId: string,
  event: DraftEvent,
): StoredInstructions {
  const withdrawn = withdrawnBy(event, teamId, stored);
  if (!withdrawn) return stored;
  const kept = {
    queue: stored.queue.filter((playerId) => !withdrawn.queue?.includes(playerId)),
    ceilings: stored.ceilings.filter(({ playerId }) => !withdrawn.ceilings?.includes(playerId)),
    matchLimits: stored.matchLimits.filter(({ playerId }) => !withdrawn.matchLimits?.includes(playerId)),
  };
  return countInstructions(kept) === countInstructions(stored) ? stored : kept;
}

const countInstructions = ({ queue, ceilings, matchLimits }: Instructions) =>
  queue.length + ceilings.length + matchLimits.length;
