import { CATEGORIES, type CategoryId } from '@fcl/core/cricket/categories';
import { qualifiedRecords } from '@fcl/core/draft/qualifiedRecords';
import type { DraftPool } from '@fcl/core/draft/room';
import { changeTeam, findTeam } from '@fcl/core/draft/teams';
import type { DraftState } from '@fcl/core/protocol/draftState';
import { projectSquads } from './projectSquads';

export interface SigningGain {
  category: CategoryId;
  /** Projected places in it, without the player and with him. */
  from: number;
  to: number;
}

function placesOf(state: DraftState, pool: DraftPool, teamId: string): number[] {
  const squad = projectSquads(state, pool).find((each) => each.teamId === teamId);
  return squad?.results.map(({ rank }) => Math.floor(rank)) ?? [];
}

/** Any signing shifts what the open spots stand for, and so can move a place in a category that is none of his doing. */
function addsTo(category: CategoryId, pool: DraftPool, playerId: string): boolean {
  const player = pool.byId.get(playerId);
  const past = player && qualifiedRecords(pool.players, category)(player);
  return !!past && CATEGORIES[category].count(past) > 0;
}

/** The category in which a player would lift a team the most places, or null if he would lift it in none. */
export function signingGain(
  state: DraftState,
  pool: DraftPool,
  teamId: string,
  playerId: string,
): SigningGain | null {
  if (!findTeam(state, teamId)?.openSpots) return null;
  const signed = {
    ...state,
    picks: [...state.picks, { teamId, playerId, price: null, viaRtm: false, turnTeamId: teamId }],
    teams: changeTeam(state.teams, teamId, ({ openSpots }) => ({ openSpots: openSpots - 1 })),
  };
  const [before, after] = [placesOf(state, pool, teamId), placesOf(signed, pool, teamId)];
  const gains = state.rules.enabledCategories
    .map((category, index) => ({ category, from: before[index] ?? 0, to: after[index] ?? 0 }))
    .filter(({ category, from, to }) => to < from && addsTo(category, pool, playerId));
  return gains.sort((a, b) => b.from - b.to - (a.from - a.to))[0] ?? null;
}
