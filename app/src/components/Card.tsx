import { usePalette } from '@/theme/surface';
import { colors, radius, space } from '@/theme/tokens';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Tappable } from './Tappable';

interface Props {
  children: ReactNode;
  /** Makes the whole card one button, so put no other inside it. */
  onPress?: () => void;
  /** Edged in gold. */
  highlighted?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, highlighted, style }: Props) {
  const { card, border } = usePalette();
  const look = [
    styles.card,
    { backgroundColor: card, borderColor: highlighted ? colors.gold : border },
    style,
  ];
  if (!onPress) return <View style={look}>{children}</View>;
  return (
    <Tappable onPress={onPress} style={look}>
      {children}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.lg, borderRadius: radius.card, borderWidth: 1 },
});
