import { useLeagueSetup } from '@/components/league/useLeagueSetup';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import type { ComponentProps } from 'react';
import { LeagueViewContext, viewLeague } from './leagueView';

/** A screen whose parts can call `useLeagueView`. */
export function SeasonScreen({
  leagueId,
  children,
  ...screen
}: ComponentProps<typeof Screen> & { leagueId: string }) {
  const query = useLeagueSetup(leagueId);
  return (
    <Screen {...screen}>
      <Loaded query={query}>
        {(setup) => <LeagueViewContext value={viewLeague(setup)}>{children}</LeagueViewContext>}
      </Loaded>
    </Screen>
  );
}
