import { sumTotals, type Totals } from '@fcl/core/cricket/figures';
import { coversStart } from '@fcl/core/rosters/spots';
import { rankTeams, type TeamResult } from './rankPoints';
import { isCounted, type ScoredMatch, type Season, type SeasonTeam } from './season';

interface Contribution {
  playerId: string;
  matchId: string;
  totals: Totals;
}

/** What counts for a team: the figures of those who were in its lineup as each match started. */
export function contributionsOf(team: SeasonTeam, matches: readonly ScoredMatch[]): Contribution[] {
  const contributions: Contribution[] = [];
  for (const match of matches) {
    for (const spot of team.lineupSpots) {
      const totals = coversStart(spot, match.startAt) && match.totals.get(spot.playerId);
      if (totals) contributions.push({ playerId: spot.playerId, matchId: match.id, totals });
    }
  }
  return contributions;
}

export const teamTotalsOf = (team: SeasonTeam, matches: readonly ScoredMatch[]) =>
  sumTotals(contributionsOf(team, matches).map(({ totals }) => totals));

/** Each team's results over a period's own matches, in the order of the teams; none until a match counts. */
export function scorePeriod(season: Season, ownMatches: readonly ScoredMatch[]): TeamResult[] {
  const counted = ownMatches.filter(isCounted);
  if (counted.length === 0) return [];
  const teamTotals = season.teams.map((team) => teamTotalsOf(team, counted));
  return rankTeams(teamTotals, season.categories, season.weights);
}
