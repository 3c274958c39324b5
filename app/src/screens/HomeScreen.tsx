import { serverNow } from '@/api/serverClock';
import { AttentionCards } from '@/components/AttentionCards';
import { EmptyState } from '@/components/EmptyState';
import { ConsoleSignInNote } from '@/components/home/ConsoleSignInNote';
import { HomeHeader } from '@/components/home/HomeHeader';
import { LeagueCard } from '@/components/home/LeagueCard';
import { QuickActions } from '@/components/home/QuickActions';
import { TournamentCard } from '@/components/home/TournamentCard';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Spinner } from '@/components/Spinner';
import { useStandingsPreload } from '@/hooks/useLeaguePreload';
import { useIsInView, useServerData } from '@/hooks/useServerData';
import { meQuery } from '@/services/accounts';
import { leaguesQuery } from '@/services/leagues';
import { tournamentsQuery } from '@/services/tournaments';
import { activeTournaments } from '@fcl/core/tournament/lifecycle';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { OffSeasonScreen } from './OffSeasonScreen';

/** Beneath a reloaded room or an opened link, Home waits this long, so that the screen in view loads alone. */
const WAIT_MS = 2000;

export function HomeScreen() {
  const isInView = useIsInView();
  const [isDue, setIsDue] = useState(false);
  useEffect(() => {
    // Only a phone's swipe back shows it early. In a browser it would just hold up a bid.
    if (Platform.OS === 'web') return;
    const timer = setTimeout(() => setIsDue(true), WAIT_MS);
    return () => clearTimeout(timer);
  }, []);
  if (isInView && !isDue) setIsDue(true);
  return isDue ? <Home /> : null;
}

function Home() {
  const { data: me } = useServerData(meQuery());
  const leagues = useServerData(leaguesQuery());
  const tournaments = useServerData(tournamentsQuery());
  useStandingsPreload(leagues.data);
  const [featured, ...others] = activeTournaments(tournaments.data ?? [], serverNow());

  if (tournaments.data && !featured) return <OffSeasonScreen name={me?.displayName} leagues={leagues.data} />;
  return (
    <Screen surface="dark">
      <HomeHeader name={me?.displayName} />
      {tournaments.isPending ? (
        <Spinner />
      ) : (
        <>
          <ConsoleSignInNote times={me?.consoleSignIns ?? []} />
          <AttentionCards />
          {featured && <TournamentCard hero tournament={featured} />}
          <Section title="Your leagues">
            <Loaded query={leagues}>
              {(mine) =>
                mine.length > 0 ? (
                  mine.map((league) => <LeagueCard key={league.id} league={league} />)
                ) : (
                  <EmptyState
                    icon="trophy-outline"
                    title="No leagues yet"
                    hint="Start one, or join with a friend's code."
                  />
                )
              }
            </Loaded>
          </Section>
          <QuickActions />
          {others.length > 0 && (
            <Section title="More tournaments">
              {others.map((tournament) => (
                <TournamentCard key={tournament.id} tournament={tournament} />
              ))}
            </Section>
          )}
        </>
      )}
    </Screen>
  );
}
