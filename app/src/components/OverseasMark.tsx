import type { Origin } from '@fcl/core/protocol/cricket';
import { View } from 'react-native';
import { Icon } from './Icon';

/** The plane that cricket puts beside a player from overseas. */
export function OverseasMark({ origin }: { origin?: Origin | null }) {
  if (origin !== 'overseas') return null;
  return (
    <View role="img" aria-label="Overseas">
      <Icon name="airplane-outline" tone="muted" size={14} />
    </View>
  );
}
