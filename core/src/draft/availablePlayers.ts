import type { PoolPlayer } from '@fcl/core/protocol/cricket';
import type { DraftPick, DraftState } from '@fcl/core/protocol/draftState';
import type { Retention } from '@fcl/core/protocol/rules/retentionRules';
import type { DraftPool } from './room';

type Progress = Pick<DraftState, 'picks' | 'rules'>;

/** A player on a team, by a pick or by a retention. */
export type Holding = DraftPick | Retention;

export const isRetention = (holding: Holding): holding is Retention => 'round' in holding;

/** Everyone who is on a team: those retained, then those drafted. */
export const holdingsOf = ({ rules, picks }: Progress): Holding[] => [...rules.retentions, ...picks];

/** Players who are on no team, best rank first. The player under the hammer is still among them. */
export function availablePlayers(state: Progress, pool: DraftPool): PoolPlayer[] {
  const held = new Set(holdingsOf(state).map(({ playerId }) => playerId));
  return pool.players.filter(({ id }) => !held.has(id));
}

export const isDrafted = (state: DraftState, playerId: string) =>
  holdingsOf(state).some((holding) => holding.playerId === playerId);

/** A team's players, in the order that it got them. */
export const squadOf = (state: Progress, pool: DraftPool, teamId: string): PoolPlayer[] =>
  holdingsOf(state)
    .filter((holding) => holding.teamId === teamId)
    .flatMap(({ playerId }) => pool.byId.get(playerId) ?? []);
