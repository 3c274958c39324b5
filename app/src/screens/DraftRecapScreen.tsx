import type { ScreenProps } from '../navigation/routes';

export function DraftRecapScreen(_props: ScreenProps<'DraftRecap'>) {
  return null;
}
