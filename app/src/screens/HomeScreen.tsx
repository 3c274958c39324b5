import type { ScreenProps } from '../navigation/routes';

export function HomeScreen(_props: ScreenProps<'Home'>) {
  return null;
}
