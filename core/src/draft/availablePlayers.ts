import type { PoolPlayer } from '@fcl/core/protocol/cricket';
import type { DraftState } from '@fcl/core/protocol/draftState';
import type { DraftPool } from './room';

/** Players whom nobody has drafted, best rank first. The player under the hammer is still among them. */
export function availablePlayers({ picks }: Pick<DraftState, 'picks'>, pool: DraftPool): PoolPlayer[] {
  const drafted = new Set(picks.map(({ playerId }) => playerId));
  return pool.players.filter(({ id }) => !drafted.has(id));
}

export const isDrafted = ({ picks }: DraftState, playerId: string) =>
  picks.some((pick) => pick.playerId === playerId);

/** A team's players, in the order that it drafted them. */
export const squadOf = ({ picks }: DraftState, pool: DraftPool, teamId: string): PoolPlayer[] =>
  picks.filter((pick) => pick.teamId === teamId).flatMap(({ playerId }) => pool.byId.get(playerId) ?? []);
