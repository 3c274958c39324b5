import type { ScreenProps } from '../navigation/routes';

export function CreateLeagueScreen(_props: ScreenProps<'CreateLeague'>) {
  return null;
}
