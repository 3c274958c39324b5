import { queryClient } from '@/api/cache';
import { serverQuery } from '@/api/queries';
import { getLeaguePlayers, getPlayerDetail, getSquad } from '@fcl/core/protocol/rosters';
import type { ScoreChange, ScoreMessage } from '@fcl/core/protocol/scoreMessages';
import {
  type LeagueScorecard,
  getContributions,
  getMatchups,
  getScorecard,
  getStandings,
  getUncountedLines,
} from '@fcl/core/protocol/scoring';
import { scorecardAfter } from '@fcl/core/scoring/applyScoreChange';
import { matchQuery, type Query, type QueryKey } from '@tanstack/react-query';

export const standingsQuery = (leagueId: string) => serverQuery(getStandings, { params: { leagueId } });

/** Without a period, the current one. */
export const matchupsQuery = (leagueId: string, periodId?: string) =>
  serverQuery(getMatchups, { params: { leagueId }, query: { periodId } });

export const contributionsQuery = (leagueId: string, periodId: string, teamId: string) =>
  serverQuery(getContributions, { params: { leagueId, periodId, teamId } });

export const uncountedLinesQuery = (leagueId: string, periodId: string, teamId: string) =>
  serverQuery(getUncountedLines, { params: { leagueId, periodId, teamId } });

export const scorecardQuery = (leagueId: string, matchId: string) =>
  serverQuery(getScorecard, { params: { leagueId, matchId } });

export const WITH_FIGURES = [
  getStandings,
  getMatchups,
  getContributions,
  getUncountedLines,
  getScorecard,
  getLeaguePlayers,
  getPlayerDetail,
  getSquad,
];

/** Stores the tables of a score, and the scorecard lines of the change that led to it; reloads other figures. */
export function applyScore({ leagueId, standings, table }: ScoreMessage, change?: ScoreChange): void {
  const carried: [QueryKey, unknown][] = [
    [standingsQuery(leagueId).queryKey, standings],
    [matchupsQuery(leagueId).queryKey, { table }],
  ];
  if (change) {
    const { queryKey } = scorecardQuery(leagueId, change.match.id);
    const { data, isInvalidated } = queryClient.getQueryState<LeagueScorecard>(queryKey) ?? {};
    if (data && !isInvalidated) carried.push([queryKey, scorecardAfter(data, change)]);
  }
  for (const [queryKey, data] of carried) queryClient.setQueryData(queryKey, data);
  // A request already under way may bring older figures, so it is made again.
  const isCurrent = (query: Query) =>
    carried.some(([queryKey]) => matchQuery({ queryKey, exact: true, fetchStatus: 'idle' }, query));
  void queryClient.invalidateQueries({
    queryKey: [leagueId],
    predicate: (query) => WITH_FIGURES.some(({ path }) => query.queryKey.includes(path)) && !isCurrent(query),
  });
}
