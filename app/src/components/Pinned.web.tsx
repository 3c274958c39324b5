import type { ReactNode } from 'react';
import { View } from 'react-native';

export { ScrollView as PinningScrollView } from 'react-native';

const STICKY = { position: 'sticky', top: 0, zIndex: 1 } as const;

/** A browser pins it by itself, as long as nothing between it and the page hides its overflow. */
export const PinnedHeading = ({ heading, children }: { heading: ReactNode; children: ReactNode }) => (
  <View>
    <div style={STICKY}>{heading}</div>
    {children}
  </View>
);
