import { useLeagueSetup } from '@/components/league/useLeagueSetup';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { useServerData } from '@/hooks/useServerData';
import { marketQuery } from '@/services/market';
import { type ComponentProps, useMemo } from 'react';
import { LeagueViewContext, viewLeague } from './leagueView';

/** A screen whose parts can call `useLeagueView`. */
export function SeasonScreen({
  leagueId,
  offersMoves = false,
  children,
  ...screen
}: ComponentProps<typeof Screen> & {
  leagueId: string;
  /** It has buttons to bid, drop or trade. */
  offersMoves?: boolean;
}) {
  const query = useLeagueSetup(leagueId);
  const market = useServerData({ ...marketQuery(leagueId), enabled: offersMoves }).data;
  const { league, cricket } = query.data ?? {};
  const view = useMemo(
    () => (league && cricket ? viewLeague({ league, cricket }, market) : null),
    [league, cricket, market],
  );
  return (
    <Screen {...screen}>
      <Loaded query={query}>{() => <LeagueViewContext value={view}>{children}</LeagueViewContext>}</Loaded>
    </Screen>
  );
}
