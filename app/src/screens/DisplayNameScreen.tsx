import type { ScreenProps } from '../navigation/routes';

export function DisplayNameScreen(_props: ScreenProps<'DisplayName'>) {
  return null;
}
