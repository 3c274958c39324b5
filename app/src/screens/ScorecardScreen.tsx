import type { ScreenProps } from '../navigation/routes';

export function ScorecardScreen(_props: ScreenProps<'Scorecard'>) {
  return null;
}
