import { Line } from '@/components/draft/Line';
import { Column, Row } from '@/components/Layout';
import { useIsWide } from '@/hooks/useIsWide';
import type { Tone } from '@/theme/surface';
import { colors, radius, space } from '@/theme/tokens';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

const LONG_TITLE = 16;

export function HeroRow({ slim, children }: { slim?: boolean; children: ReactNode }) {
  return (
    <Row gap="md" style={slim ? styles.slimRow : styles.row}>
      {children}
    </Row>
  );
}

export function Headline({ title, subline }: { title: string; subline: string }) {
  const variant = useIsWide() ? 'title' : title.length > LONG_TITLE ? 'cardTitle' : 'section';
  return (
    <Column gap={0} grow>
      <Line variant={variant}>{title}</Line>
      <Line variant="caption" tone="accent">
        {subline}
      </Line>
    </Column>
  );
}

/** The clock or the price: what must be read from across a table. */
export function BigFigure({ tone, children }: { tone: Tone; children: string | number }) {
  return (
    <Line variant="title" figures tone={tone} style={[styles.figure, useIsWide() && styles.wideFigure]}>
      {children}
    </Line>
  );
}

/** The last row: a caption, then teams in order, which scroll sideways if there are many. */
export function Strip({ caption, children }: { caption: string; children?: ReactNode }) {
  const line = <Line variant="caption">{caption}</Line>;
  if (!children) return <Row style={styles.strip}>{line}</Row>;
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.strip}
    >
      {line}
      {children}
    </ScrollView>
  );
}

interface PillProps {
  name: string;
  note?: string;
  isMarked: boolean;
}

export function TeamPill({ name, note, isMarked }: PillProps) {
  const color = isMarked ? colors.bronze : colors.white;
  return (
    <Row gap="xs" style={[styles.pill, isMarked && styles.marked]}>
      <Line variant="caption" color={color} style={styles.name}>
        {name}
      </Line>
      {note ? (
        <Line variant="caption" color={isMarked ? color : colors.brightGold} style={styles.note}>
          {note}
        </Line>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 47 },
  slimRow: { minHeight: 40 },
  figure: { flexShrink: 0, minWidth: 40, lineHeight: 30, textAlign: 'center' },
  wideFigure: { minWidth: 56, fontSize: 44, lineHeight: 46 },
  scroller: { flexGrow: 0 },
  strip: { minHeight: 22, alignItems: 'center', gap: space.xs },
  pill: {
    paddingVertical: 1,
    paddingHorizontal: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.plumBorder,
  },
  marked: { backgroundColor: colors.cream },
  name: { maxWidth: 130 },
  note: { flexShrink: 0 },
});
