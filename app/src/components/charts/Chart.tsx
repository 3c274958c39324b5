import { Card } from '@/components/Card';
import { Column } from '@/components/Layout';
import { Text } from '@/components/Text';
import { usePalette } from '@/theme/surface';
import { fonts } from '@/theme/tokens';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import Svg, { Text as SvgText, type TextProps } from 'react-native-svg';

const LABEL_SIZE = 11;
/** A generous average, since SVG text cannot be measured before it is drawn. */
export const LETTER_WIDTH = 6.4;

interface Props {
  title: string;
  hint?: string;
  /** The chart's figures in words, for screen readers. */
  spoken: string;
  height: number;
  draw: (width: number) => ReactNode;
}

export function Chart({ title, hint, spoken, height, draw }: Props) {
  const [width, setWidth] = useState(0);
  return (
    <Card>
      <Column gap={0}>
        <Text variant="label">{title}</Text>
        {hint ? <Text variant="detail">{hint}</Text> : null}
      </Column>
      <View
        accessible
        role="img"
        aria-label={`${title}. ${spoken}`}
        style={{ height }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && (
          <Svg width={width} height={height}>
            {draw(width)}
          </Svg>
        )}
      </View>
    </Card>
  );
}

export function Label({ isMine, ...text }: TextProps & { isMine?: boolean }) {
  const { accent, muted } = usePalette();
  return (
    <SvgText
      fontFamily={isMine ? fonts.bold : fonts.medium}
      fontSize={LABEL_SIZE}
      fill={isMine ? accent : muted}
      {...text}
    />
  );
}

export function shortened(text: string, room: number): string {
  const letters = [...text];
  return letters.length > room ? `${letters.slice(0, room - 1).join('')}…` : text;
}

/** Maps a range of values onto a range of points. */
export const scale =
  ([low, high]: [number, number], [from, to]: [number, number]) =>
  (value: number) =>
    from + ((value - low) / (high - low || 1)) * (to - from);

/** Moves labels, given in ascending order, just enough to keep a gap between them and stay under `limit`. */
export function spreadApart(wanted: readonly number[], gap: number, limit: number): number[] {
  let last = -Infinity;
  return wanted
    .map((at) => (last = Math.max(at, last + gap)))
    .map((at, index) => Math.min(at, limit - (wanted.length - 1 - index) * gap));
}
