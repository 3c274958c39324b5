import type { ScreenProps } from '../navigation/routes';

export function LeagueSettingsSectionScreen(_props: ScreenProps<'LeagueSettingsSection'>) {
  return null;
}
