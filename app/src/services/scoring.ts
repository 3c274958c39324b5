import { queryClient } from '@/api/cache';
import { serverQuery } from '@/api/queries';
import { getLeaguePlayers, getPlayerDetail, getSquad } from '@fcl/core/protocol/rosters';
import {
  getContributions,
  getMatchups,
  getScorecard,
  getStandings,
  getUncountedLines,
  type ScoreMessage,
} from '@fcl/core/protocol/scoring';
import { MINUTE } from '@fcl/core/time';
import { matchQuery, type Query } from '@tanstack/react-query';

// A result falls overdue by the clock, which no message announces.
export const standingsQuery = (leagueId: string) => ({
  ...serverQuery(getStandings, { params: { leagueId } }),
  refetchInterval: 5 * MINUTE,
});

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

/** Stores the two tables that the message carries, and reloads whatever else shows figures. */
export function applyScore({ leagueId, standings, table }: ScoreMessage): void {
  const carried = [
    [standingsQuery(leagueId).queryKey, standings],
    [matchupsQuery(leagueId).queryKey, { table }],
  ] as const;
  for (const [queryKey, data] of carried) queryClient.setQueryData(queryKey, data);
  // A request already under way may bring older figures, so it is made again.
  const isCurrent = (query: Query) =>
    carried.some(([queryKey]) => matchQuery({ queryKey, exact: true, fetchStatus: 'idle' }, query));
  void queryClient.invalidateQueries({
    queryKey: [leagueId],
    predicate: (query) => WITH_FIGURES.some(({ path }) => query.queryKey.includes(path)) && !isCurrent(query),
  });
}
