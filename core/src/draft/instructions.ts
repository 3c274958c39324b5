import type { Ceiling, Instructions, Limit, StoredInstructions } from '@fcl/core/protocol/draftInstructions';
import type { DraftState } from '@fcl/core/protocol/draftState';
import { takeRefusal } from './eligibility';
import type { DraftPool, Move, RoomFacts } from './room';
import { findTeam } from './teams';

export const limitOn = <Kind extends Limit>(limits: readonly Kind[] | undefined, playerId: string) =>
  limits?.find((limit) => limit.playerId === playerId);

export const raiseLimitOf = ({ amount, raiseTo }: Ceiling) => raiseTo ?? amount;

export const isInPlan = ({ queue, ceilings, matchLimits }: Instructions, playerId: string) =>
  queue.includes(playerId) || [ceilings, matchLimits].some((limits) => limitOn(limits, playerId));

/** The first player in a team's queue whom it may take. */
export function firstQueuedPlayerId(state: DraftState, teamId: string, { instructions, pool }: RoomFacts) {
  const team = findTeam(state, teamId);
  return instructions
    .get(teamId)
    ?.queue.find((playerId) => team && !takeRefusal(state, pool, team, playerId));
}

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
  const tidy = <Kind extends Limit>(limits: Kind[]) =>
    [...new Map(limits.map((limit) => [limit.playerId, limit])).values()].filter(({ playerId }) =>
      pool.byId.has(playerId),
    );
  const earlier = new Map(stored.ceilings.map((ceiling) => [ceiling.playerId, ceiling]));
  return {
    queue: [...new Set(wanted.queue)].filter((playerId) => pool.byId.has(playerId)),
    ceilings: tidy(wanted.ceilings).map((ceiling) => {
      const before = earlier.get(ceiling.playerId);
      return { ...ceiling, setAt: before?.amount === ceiling.amount ? before.setAt : now };
    }),
    matchLimits: tidy(wanted.matchLimits),
    passOutsidePlan: wanted.passOutsidePlan ?? stored.passOutsidePlan,
    nominateFromQueue: wanted.nominateFromQueue ?? stored.nominateFromQueue,
  };
}

/**
 * A team's instructions after a move: the very same object if it changed nothing. Only their owner changes them,
 * so a manager's pass withdraws the ceiling on that lot, and auto mode's pass, a void or a revert does not.
 */
export function instructionsAfter(
  stored: StoredInstructions,
  teamId: string,
  { actor, command }: Move,
  { lot }: Pick<DraftState, 'lot'>,
): StoredInstructions {
  const isOwnPass = command.type === 'pass' && actor.role !== 'server' && actor.teamId === teamId;
  const withdrawn = isOwnPass && lot && limitOn(stored.ceilings, lot.playerId);
  return withdrawn
    ? { ...stored, ceilings: stored.ceilings.filter((ceiling) => ceiling !== withdrawn) }
    : stored;
}

/** Instructions once two entries have turned out to be one player. A limit on the entry that stays wins. */
export function instructionsAfterMerge(
  stored: StoredInstructions,
  goneId: string,
  keptId: string,
): StoredInstructions {
  const handOver = <Kind extends Limit>(limits: Kind[]) =>
    limitOn(limits, keptId)
      ? limits.filter(({ playerId }) => playerId !== goneId)
      : limits.map((limit) => (limit.playerId === goneId ? { ...limit, playerId: keptId } : limit));
  return {
    ...stored,
    queue: [...new Set(stored.queue.map((playerId) => (playerId === goneId ? keptId : playerId)))],
    ceilings: handOver(stored.ceilings),
    matchLimits: handOver(stored.matchLimits),
  };
}
