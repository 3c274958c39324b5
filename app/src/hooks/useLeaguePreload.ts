import { activityQuery } from '@/services/activity';
import { leagueQuery } from '@/services/leagues';
import { marketQuery } from '@/services/market';
import { leaguePlayersQuery, squadQuery } from '@/services/rosters';
import { matchupsQuery, standingsQuery } from '@/services/scoring';
import { tournamentQuery } from '@/services/tournaments';
import { tradesQuery } from '@/services/trades';
import { claimsQuery } from '@/services/waivers';
import type { LeagueDetail, LeagueSummary } from '@fcl/core/protocol/leagues';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

/** Leaves the first tab to load alone. */
const DELAY_MS = 200;

/** Loads a season's other tabs ahead, so that they open at once, and offline too. */
export function useLeaguePreload(league: LeagueDetail | undefined): void {
  const queryClient = useQueryClient();
  const { id, myTeamId, phase } = league ?? {};
  useEffect(() => {
    if (!id || !myTeamId || (phase !== 'season' && phase !== 'ended')) return;
    const timer = setTimeout(() => {
      void queryClient.prefetchQuery(squadQuery(id, myTeamId));
      void queryClient.prefetchQuery(matchupsQuery(id));
      void queryClient.prefetchQuery(leaguePlayersQuery(id));
      void queryClient.prefetchQuery(marketQuery(id));
      void queryClient.prefetchQuery(tradesQuery(id));
      void queryClient.prefetchQuery(claimsQuery(id));
      void queryClient.prefetchInfiniteQuery(activityQuery(id));
    }, DELAY_MS);
    return () => clearTimeout(timer);
  }, [queryClient, id, myTeamId, phase]);
}

/** Most people have one or two. */
const LEAGUES_AHEAD = 3;

/** Loads in one round, from Home, what each league's first tab would ask for in two. */
export function useStandingsPreload(leagues: LeagueSummary[] | undefined): void {
  const queryClient = useQueryClient();
  useEffect(() => {
    const ifMissing = { staleTime: Infinity };
    for (const { id, tournament } of leagues
      ?.filter(({ phase }) => phase !== 'ended')
      .slice(0, LEAGUES_AHEAD) ?? []) {
      void queryClient.prefetchQuery({ ...leagueQuery(id), ...ifMissing });
      void queryClient.prefetchQuery({ ...tournamentQuery(tournament.id), ...ifMissing });
      void queryClient.prefetchQuery({ ...standingsQuery(id), ...ifMissing });
    }
  }, [queryClient, leagues]);
}
