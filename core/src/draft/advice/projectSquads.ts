import type { PoolPlayer, Role } from '../../protocol/cricket';
import { sumTotals, TOTAL_NAMES, type Totals } from '../../scoring/figures';
import { placeOf, rankTeams, type TeamResult } from '../../scoring/rankPoints';
import { availablePlayers, squadOf } from '../availablePlayers';
import { perMatch } from '../contributions';
import { totalOpenSpots } from '../teams';
import { oncePerPick } from './oncePerPick';

/** The length of the season that figures are projected over. */
const PROJECTED_MATCHES = 14;

export interface SquadProjection extends TeamResult {
  teamId: string;
  place: number;
  roles: Record<Role, number>;
}

function projectTotals(players: readonly PoolPlayer[], matchesEach: number): Totals {
  const totals = sumTotals([]);
  for (const { past } of players) {
    if (past) for (const name of TOTAL_NAMES) totals[name] += perMatch(past[name], past) * matchesEach;
  }
  return totals;
}

export function countRoles(players: readonly PoolPlayer[]): Record<Role, number> {
  const roles = { bat: 0, bowl: 0, ar: 0, wk: 0 };
  for (const { role } of players) if (role) roles[role] += 1;
  return roles;
}

/**
 * How each team, in slot order, would rank if its starters repeated their past. A starter not yet drafted
 * counts as the average of the players still to go, so that a team is not last merely for picking last.
 */
export const projectSquads = oncePerPick((state, pool): SquadProjection[] => {
  const { starters, enabledCategories } = state.rules;
  const stillToGo = availablePlayers(state, pool).slice(0, totalOpenSpots(state.teams));
  const squads = state.teams.map(({ id }) => {
    const players = squadOf(state, pool, id).sort((a, b) => a.rank - b.rank);
    const gaps = Math.max(0, starters - players.length);
    const totals = sumTotals([
      projectTotals(players.slice(0, starters), PROJECTED_MATCHES),
      projectTotals(stillToGo, (PROJECTED_MATCHES * gaps) / (stillToGo.length || 1)),
    ]);
    return { teamId: id, roles: countRoles(players), totals };
  });
  const table = rankTeams(
    squads.map(({ totals }) => totals),
    enabledCategories,
  );
  const allPoints = table.map(({ points }) => points);
  return squads.map(({ teamId, roles }, index) => {
    const { results = [], points = 0 } = table[index] ?? {};
    return { teamId, roles, results, points, place: placeOf(points, allPoints) };
  });
});
