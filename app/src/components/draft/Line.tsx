import { Text } from '@/components/Text';
import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

/** The room must fit a small phone without scrolling, so its fixed parts enlarge text only this far. */
export const MOST_FONT_SCALE = 1.3;

/** Text that never wraps, so that nothing around it moves when it changes. */
export function Line({ style, ...text }: ComponentProps<typeof Text>) {
  return (
    <Text numberOfLines={1} maxFontSizeMultiplier={MOST_FONT_SCALE} style={[styles.line, style]} {...text} />
  );
}

const styles = StyleSheet.create({ line: { flexShrink: 1 } });
