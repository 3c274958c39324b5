import { serverNow } from '@/api/serverClock';
import { EmptyState } from '@/components/EmptyState';
import { NewLeagueForm } from '@/components/league/NewLeagueForm';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { useServerData } from '@/hooks/useServerData';
import type { ScreenProps } from '@/navigation/routes';
import { tournamentsQuery } from '@/services/tournaments';
import { activeTournaments } from '@fcl/core/tournament/lifecycle';

export function CreateLeagueScreen({ navigation }: ScreenProps<'CreateLeague'>) {
  const query = useServerData(tournamentsQuery());
  const active = activeTournaments(query.data ?? [], serverNow());

  // Going back from the settings should lead to the new league, not to this form.
  const openSettings = (params: { leagueId: string }) =>
    navigation.reset({
      routes: [{ name: 'Home' }, { name: 'LeagueHome', params }, { name: 'LeagueSettings', params }],
    });

  if (active.length > 0) return <NewLeagueForm tournaments={active} onCreated={openSettings} />;
  return (
    <Screen surface="light">
      <Loaded query={query}>
        {() => (
          <EmptyState
            icon="calendar-outline"
            title="No tournament is on"
            hint="A league needs one. Ask whoever hosts this server to load the next."
          />
        )}
      </Loaded>
    </Screen>
  );
}
