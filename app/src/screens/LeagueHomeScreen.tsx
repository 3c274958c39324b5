import { Button } from '@/components/Button';
import { Deferred } from '@/components/Deferred';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { useLeaguePreload } from '@/hooks/useLeaguePreload';
import { useLeagueUpdates } from '@/hooks/useLeagueUpdates';
import { useServerData } from '@/hooks/useServerData';
import { LeagueTabs } from '@/navigation/LeagueTabs';
import type { ScreenProps } from '@/navigation/routes';
import { leagueQuery } from '@/services/leagues';
import { useLayoutEffect } from 'react';

export function LeagueHomeScreen({ navigation, route }: ScreenProps<'LeagueHome'>) {
  const { leagueId } = route.params;
  const { data: league, error } = useServerData(leagueQuery(leagueId));
  useLeaguePreload(league);
  const isGone = error?.kind === 'refused';
  const title = league?.name ?? 'League';

  useLayoutEffect(() => {
    const openSettings = () => navigation.navigate('LeagueSettings', { leagueId });
    const settingsButton = () => (
      <IconButton bare icon="settings-outline" label="League Settings" onPress={openSettings} />
    );
    navigation.setOptions({ title, headerRight: isGone ? undefined : settingsButton });
  }, [navigation, leagueId, title, isGone]);

  return (
    <>
      {isGone ? <NotAMember onLeave={navigation.popToTop} /> : <LeagueTabs leagueId={leagueId} />}
      {/* Opening a socket can wait for the first tab to be painted. */}
      <Deferred>
        <Updates leagueId={leagueId} />
      </Deferred>
    </>
  );
}

function Updates({ leagueId }: { leagueId: string }) {
  useLeagueUpdates(leagueId);
  return null;
}

function NotAMember({ onLeave }: { onLeave: () => void }) {
  return (
    <Screen surface="dark">
      <EmptyState
        icon="lock-closed-outline"
        title="You are not in this league"
        hint="It may have been deleted. To join a league, ask its commissioner for the invite code."
      >
        <Button label="Back to Home" onPress={onLeave} />
      </EmptyState>
    </Screen>
  );
}
