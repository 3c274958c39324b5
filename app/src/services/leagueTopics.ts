import { queryClient } from '@/api/cache';
import { listActivity } from '@fcl/core/protocol/activity';
import { listAttention } from '@fcl/core/protocol/attention';
import type { LeagueTopic } from '@fcl/core/protocol/leagueTopics';
import { getMarket } from '@fcl/core/protocol/market';
import { getLeaguePlayers, getPlayerDetail, getSquad } from '@fcl/core/protocol/rosters';
import { getTournament } from '@fcl/core/protocol/tournaments';
import { listTrades } from '@fcl/core/protocol/trades';
import { listClaims } from '@fcl/core/protocol/waivers';
import { WITH_FIGURES } from './scoring';

/** A topic that is not here, `league` or one from a later server, reloads everything. */
const READS_OF: Partial<Record<LeagueTopic, { path: string }[]>> = {
  // A move that was made up after downtime can change scores.
  rosters: [getMarket, ...WITH_FIGURES],
  lineups: [getSquad, getLeaguePlayers, getPlayerDetail],
  waivers: [getMarket, listClaims],
  trades: [getMarket, listTrades, listAttention],
  activity: [listActivity],
};

export function reloadLeague(leagueId: string, topics: readonly LeagueTopic[] = ['league']): void {
  // Fixtures that move change every league on them, and its screens count matches from the tournament.
  if (topics.includes('league')) void queryClient.invalidateQueries({ queryKey: [null, getTournament.path] });
  void queryClient.invalidateQueries({
    queryKey: [leagueId],
    predicate: ({ queryKey }) =>
      topics.some((topic) => READS_OF[topic]?.some(({ path }) => queryKey.includes(path)) ?? true),
  });
}
