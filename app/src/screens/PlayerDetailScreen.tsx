import type { ScreenProps } from '../navigation/routes';

export function PlayerDetailScreen(_props: ScreenProps<'PlayerDetail'>) {
  return null;
}
