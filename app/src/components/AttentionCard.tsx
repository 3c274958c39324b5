import { Surface } from '@/theme/surface';
import { colors } from '@/theme/tokens';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { Card } from './Card';
import { Text } from './Text';

interface Props {
  message: string;
  /** The button that answers it. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function AttentionCard({ message, children, style }: Props) {
  return (
    <Surface value="light">
      <Card highlighted style={[styles.card, style]}>
        <Text variant="label" tone="accent">
          {message}
        </Text>
        {children}
      </Card>
    </Surface>
  );
}

const styles = StyleSheet.create({ card: { backgroundColor: colors.cream } });
