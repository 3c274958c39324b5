import type { ScreenProps } from '../navigation/routes';

export function WaiverBidScreen(_props: ScreenProps<'WaiverBid'>) {
  return null;
}
