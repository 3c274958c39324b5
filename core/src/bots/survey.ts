import { oncePerPick } from '@fcl/core/draft/advice/oncePerPick';
import { scarcity } from '@fcl/core/draft/advice/scarcity';
import { spareMoney } from '@fcl/core/draft/advice/suggestedPrices';
import { holdingsOf } from '@fcl/core/draft/availablePlayers';
import { totalOpenSpots } from '@fcl/core/draft/teams';
import type { DraftTeam } from '@fcl/core/protocol/draftState';
import { sumOf } from '@fcl/core/statistics';
import { scout, type Report } from './scout';

export interface Outlook {
  teamId: string;
  squad: Report[];
  openSpots: number;
  /** The likely strength of the finished squad in each enabled category. */
  strengths: number[];
}

/** How far a bot reads past the players who are expected to be drafted. */
const LONG_SHOTS = 40;

const strengthOf = (reports: readonly Report[], category: number) =>
  reports.reduce((sum, { strengths }) => sum + (strengths[category] ?? 0), 0);

/** Who is left, and how each squad is likely to end up. */
export const survey = oncePerPick((state, pool) => {
  const { rules, teams } = state;
  const premiumOn = scarcity(state, pool);
  const reports = scout(pool, rules);
  const ownerIds = new Map(holdingsOf(state).map(({ playerId, teamId }) => [playerId, teamId]));
  const squads = new Map(teams.map(({ id }) => [id, [] as Report[]]));
  const left: Report[] = [];
  for (const report of reports) (squads.get(ownerIds.get(report.player.id) ?? '') ?? left).push(report);
  const spots = totalOpenSpots(teams);
  const available = left
    .map((report) => ({ report, premium: premiumOn(report.player) }))
    .sort((a, b) => b.report.player.value + b.premium - (a.report.player.value + a.premium))
    .slice(0, spots + LONG_SHOTS)
    .map(({ report, premium }) => ({ ...report, value: report.value + premium }));

  // Any team can fill a spot from the fringe. What is better than that goes by spots left or, in an auction, by money.
  const stillToGo = available.slice(0, spots);
  const fringe = available.slice(Math.max(0, spots - teams.length), spots + teams.length);
  const claimOf = (team: DraftTeam) =>
    team.openSpots + (rules.draftType === 'auction' ? spareMoney(team) : 0);
  const allClaims = sumOf(teams.map(claimOf));
  const supply = rules.enabledCategories.map((_, category) => {
    const free = strengthOf(fringe, category) / fringe.length;
    return { free, contested: strengthOf(stillToGo, category) - free * spots };
  });

  const outlooks = teams.map((team): Outlook => {
    const squad = squads.get(team.id) ?? [];
    const strengths = supply.map(
      ({ free, contested }, category) =>
        strengthOf(squad, category) + free * team.openSpots + (contested * claimOf(team)) / allClaims,
    );
    return { teamId: team.id, squad, openSpots: team.openSpots, strengths };
  });
  return { available, outlooks };
});
