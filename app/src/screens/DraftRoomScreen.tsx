import type { ScreenProps } from '../navigation/routes';

export function DraftRoomScreen(_props: ScreenProps<'DraftRoom'>) {
  return null;
}
