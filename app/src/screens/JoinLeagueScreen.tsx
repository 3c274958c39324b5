import type { ScreenProps } from '../navigation/routes';

export function JoinLeagueScreen(_props: ScreenProps<'JoinLeague'>) {
  return null;
}
