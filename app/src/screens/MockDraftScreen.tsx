import type { ScreenProps } from '../navigation/routes';

export function MockDraftScreen(_props: ScreenProps<'MockDraft'>) {
  return null;
}
