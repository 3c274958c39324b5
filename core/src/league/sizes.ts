import { MAX_TEAMS, MIN_ROSTER } from '@fcl/core/protocol/constants';
import type { LeagueRules } from '@fcl/core/protocol/leagueRules';
import { sumOf } from '@fcl/core/statistics';

const USUAL_ROSTER = 15;
const PLAYING_ELEVEN = 11;

export type Squads = readonly { id: string; playerCount: number }[];

export const includedFranchises = <Franchise extends { id: string }>(
  realTeams: readonly Franchise[],
  excludedRealTeamIds: readonly string[],
) => realTeams.filter(({ id }) => !excludedRealTeamIds.includes(id));

export const poolSize = (realTeams: Squads, excludedRealTeamIds: readonly string[] = []) =>
  sumOf(includedFranchises(realTeams, excludedRealTeamIds).map(({ playerCount }) => playerCount));

export const mostTeams = (pool: number) => Math.min(MAX_TEAMS, Math.floor(pool / MIN_ROSTER));

/** Leaves a fifth of the pool as free agents, and starts no more players than take the field. */
export function suggestSizes(
  { teamCount, excludedRealTeamIds }: Pick<LeagueRules, 'teamCount' | 'excludedRealTeamIds'>,
  realTeams: Squads,
): Pick<LeagueRules, 'rosterSize' | 'starters'> {
  const included = includedFranchises(realTeams, excludedRealTeamIds);
  const fairShare = Math.floor((4 * poolSize(included)) / (5 * teamCount));
  const rosterSize = Math.max(MIN_ROSTER, Math.min(USUAL_ROSTER, fairShare));
  const fielded = Math.floor((PLAYING_ELEVEN * included.length) / teamCount);
  return { rosterSize, starters: Math.max(1, Math.min(PLAYING_ELEVEN, rosterSize - 1, fielded)) };
}

/** Says, with the numbers, that the pool cannot fill every roster; null if it can. */
export function poolShortfall(
  { teamCount, rosterSize }: Pick<LeagueRules, 'teamCount' | 'rosterSize'>,
  pool: number,
): string | null {
  const needed = teamCount * rosterSize;
  return needed > pool
    ? `${teamCount} teams of ${rosterSize} need ${needed} players, but the pool has ${pool}.`
    : null;
}
