import { getLeaguePlayers, getPlayerDetail, getSquad } from '@fcl/core/protocol/rosters';
import {
  getContributions,
  getMatchups,
  getScorecard,
  getStandings,
  type ScoreMessage,
} from '@fcl/core/protocol/scoring';
import { queryClient } from '../api/cache';
import { serverQuery } from '../api/queries';

export const standingsQuery = (leagueId: string) => serverQuery(getStandings, { params: { leagueId } });

/** Without a period, the current one. */
export const matchupsQuery = (leagueId: string, periodId?: string) =>
  serverQuery(getMatchups, { params: { leagueId }, query: { periodId } });

export const contributionsQuery = (leagueId: string, periodId: string, teamId: string) =>
  serverQuery(getContributions, { params: { leagueId, periodId, teamId } });

export const scorecardQuery = (leagueId: string, matchId: string) =>
  serverQuery(getScorecard, { params: { leagueId, matchId } });

const PATHS_WITH_FIGURES = new Set<unknown>(
  [getMatchups, getContributions, getScorecard, getLeaguePlayers, getPlayerDetail, getSquad].map(
    ({ path }) => path,
  ),
);

/** Stores the two tables that the message carries, and reloads whatever else shows figures. */
export function applyScore({ leagueId, standings, table }: ScoreMessage): void {
  const { queryKey } = matchupsQuery(leagueId);
  queryClient.setQueryData(standingsQuery(leagueId).queryKey, standings);
  queryClient.setQueryData(queryKey, { table });
  const stored = queryClient.getQueryCache().find({ queryKey });
  // A reload under way is left to finish: on a slow network, each ball would otherwise cancel the last one's.
  void queryClient.invalidateQueries(
    {
      queryKey: [leagueId],
      predicate: (query) => query !== stored && PATHS_WITH_FIGURES.has(query.queryKey[1]),
    },
    { cancelRefetch: false },
  );
}
