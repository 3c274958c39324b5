import { sumTotals, TOTAL_NAMES, type Totals } from '@fcl/core/cricket/figures';
import { availablePlayers, squadOf } from '@fcl/core/draft/availablePlayers';
import { chanceToPlayAmong, perMatch, SEASON_MATCHES } from '@fcl/core/draft/contributions';
import type { DraftPool } from '@fcl/core/draft/room';
import { totalOpenSpots } from '@fcl/core/draft/teams';
import type { PoolPlayer, Role } from '@fcl/core/protocol/cricket';
import { tally } from '@fcl/core/rosters/squadRules/tally';
import { placeOf, rankTeams, type TeamResult } from '@fcl/core/scoring/rankPoints';
import { oncePerPick } from './oncePerPick';

export interface SquadProjection extends TeamResult {
  teamId: string;
  place: number;
  roles: Record<Role, number>;
}

function seasonProjector(pool: DraftPool) {
  const chanceToPlay = chanceToPlayAmong(pool.players.map(({ past }) => past));
  return (players: readonly PoolPlayer[], shareOfEach: number): Totals => {
    const totals = sumTotals([]);
    for (const { past } of players) {
      const matches = SEASON_MATCHES * chanceToPlay(past) * shareOfEach;
      if (past) for (const name of TOTAL_NAMES) totals[name] += perMatch(past[name], past) * matches;
    }
    return totals;
  };
}

/**
 * How each team, in slot order, would rank if its players repeated their past. An open spot
 * counts as the average of the players still to go, so that a team is not last merely for picking last.
 */
export const projectSquads = oncePerPick((state, pool): SquadProjection[] => {
  const project = seasonProjector(pool);
  const stillToGo = availablePlayers(state, pool).slice(0, totalOpenSpots(state.teams));
  const squads = state.teams.map(({ id, openSpots }) => {
    const players = squadOf(state, pool, id);
    const totals = sumTotals([project(players, 1), project(stillToGo, openSpots / stillToGo.length)]);
    return { teamId: id, roles: tally(players).roles, totals };
  });
  const table = rankTeams(
    squads.map(({ totals }) => totals),
    state.rules.enabledCategories,
    state.rules.categoryWeights,
  );
  const allPoints = table.map(({ points }) => points);
  return squads.map(({ teamId, roles }, index) => {
    const { results = [], points = 0 } = table[index] ?? {};
    return { teamId, roles, results, points, place: placeOf(points, allPoints) };
  });
});
