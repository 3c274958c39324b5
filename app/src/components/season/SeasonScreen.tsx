import type { LeagueDetail } from '@fcl/core/protocol/leagues';
import type { ComponentProps, ReactNode } from 'react';
import { useServerData } from '../../hooks/useServerData';
import { leagueQuery } from '../../services/leagues';
import { tournamentQuery } from '../../services/tournaments';
import { Loaded } from '../Loaded';
import { Screen } from '../Screen';
import { LeagueViewContext, viewLeague } from './leagueView';

/** A screen whose parts can call `useLeagueView`. */
export function SeasonScreen({
  leagueId,
  children,
  ...screen
}: ComponentProps<typeof Screen> & { leagueId: string }) {
  const query = useServerData(leagueQuery(leagueId));
  return (
    <Screen {...screen}>
      <Loaded query={query}>{(league) => <WithTournament league={league}>{children}</WithTournament>}</Loaded>
    </Screen>
  );
}

function WithTournament({ league, children }: { league: LeagueDetail; children: ReactNode }) {
  const query = useServerData(tournamentQuery(league.tournament.id));
  return (
    <Loaded query={query}>
      {(tournament) => (
        <LeagueViewContext value={viewLeague(league, tournament)}>{children}</LeagueViewContext>
      )}
    </Loaded>
  );
}
