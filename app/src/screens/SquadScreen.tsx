import type { ScreenProps } from '../navigation/routes';

export function SquadScreen(_props: ScreenProps<'Squad'>) {
  return null;
}
