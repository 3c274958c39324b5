import type { ScreenProps } from '../navigation/routes';

export function ProposeTradeScreen(_props: ScreenProps<'ProposeTrade'>) {
  return null;
}
