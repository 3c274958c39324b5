import { Text } from '@/components/Text';
import { Surface } from '@/theme/surface';
import { BIG_SCREEN, colors } from '@/theme/tokens';
import { type ComponentProps, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';

/** Lengths here are a 1920 × 1080 television's, and `unit` is what one measures on this screen. An upright phone scrolls. */
export function useCanvas(): { unit: number; isUpright: boolean } {
  const { width, height } = useWindowDimensions();
  const isUpright = height > width;
  const unit = isUpright
    ? width / BIG_SCREEN.uprightWidth
    : Math.min(width / BIG_SCREEN.width, height / BIG_SCREEN.height);
  return { unit, isUpright };
}

interface BigProps extends ComponentProps<typeof Text> {
  size: keyof typeof BIG_SCREEN.type;
  lines?: number;
}

export function Big({ size, lines = 1, style, ...rest }: BigProps) {
  const fontSize = BIG_SCREEN.type[size] * useCanvas().unit;
  const lineHeight = fontSize * (size === 'figure' ? 1.05 : 1.25);
  return (
    <Text variant="label" figures numberOfLines={lines} style={[{ fontSize, lineHeight }, style]} {...rest} />
  );
}

interface BoxProps extends ViewProps {
  /** `wide` is a row that becomes a column on an upright screen. */
  row?: boolean | 'wide';
  /** Takes the free space, except down an upright screen, which has no end. */
  grow?: boolean;
  gap?: number;
  pad?: number;
  fill?: string;
}

export function Box({ row, grow, gap = 0, pad = 0, fill, style, ...rest }: BoxProps) {
  const { unit, isUpright } = useCanvas();
  return (
    <View
      style={[
        { gap: gap * unit, padding: pad * unit },
        (row === true || (row && !isUpright)) && styles.row,
        grow && (isUpright ? styles.shrink : styles.grow),
        fill !== undefined && { backgroundColor: fill, borderRadius: Math.max(10, pad) * unit },
        style,
      ]}
      {...rest}
    />
  );
}

export function Page({ centered, children }: { centered?: boolean; children: ReactNode }) {
  const { isUpright } = useCanvas();
  const content = (
    <Box role="main" grow gap={16} pad={32} style={[styles.content, centered && styles.centered]}>
      {children}
    </Box>
  );
  return (
    <Surface value="dark">
      <View style={styles.page}>
        {isUpright ? (
          <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
            {content}
          </ScrollView>
        ) : (
          content
        )}
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.plum },
  content: { flexGrow: 1 },
  centered: { justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1, minWidth: 0, minHeight: 0 },
  shrink: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
});
