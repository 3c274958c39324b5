import type { ScreenProps } from '../navigation/routes';

export function SettingsScreen(_props: ScreenProps<'Settings'>) {
  return null;
}
