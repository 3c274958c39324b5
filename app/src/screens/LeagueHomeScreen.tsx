import { LeagueTabs } from '../navigation/LeagueTabs';
import type { ScreenProps } from '../navigation/routes';

export function LeagueHomeScreen({ route }: ScreenProps<'LeagueHome'>) {
  return <LeagueTabs leagueId={route.params.leagueId} />;
}
