import type { ScreenProps } from '../navigation/routes';

export function LeagueSettingsScreen(_props: ScreenProps<'LeagueSettings'>) {
  return null;
}
