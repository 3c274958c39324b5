import { distinctNames } from '@/format/distinctNames';
import { usePalette } from '@/theme/surface';
import { colors, radius, space } from '@/theme/tokens';
import { sumOf } from '@fcl/core/statistics';
import { listOf } from '@fcl/core/text/phrases';
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from './Card';
import { Column } from './Layout';
import { PinnedHeading } from './Pinned';
import { type CellContent, TableCell } from './TableCell';
import { Text } from './Text';

export interface TableColumn {
  label: string;
  /** Said by screen readers in place of a short label. */
  spoken?: string;
  width?: number;
}

interface TableRow {
  key: string;
  name: CellContent;
  cells: CellContent[];
  /** The user's own row. */
  highlighted?: boolean;
}

interface Props {
  nameLabel: string;
  columns: TableColumn[];
  rows: TableRow[];
}

const COLUMN_WIDTH = 60;
const NAME_WIDTH = 136;
const NAME_LETTERS = 14;

/** Names stay pinned while the figures scroll sideways, and headings while the page scrolls. */
export function Table({ nameLabel, columns, rows }: Props) {
  const { page, border } = usePalette();
  const { fontScale } = useWindowDimensions();
  const [shownWidth, setShownWidth] = useState(Infinity);
  const labels = useRef<ScrollView>(null);
  const lineLook = ({ highlighted }: TableRow) => [
    styles.line,
    styles.ruled,
    { height: 52 * fontScale, borderColor: border },
    highlighted && styles.mine,
  ];
  const widths = columns.map(({ width = COLUMN_WIDTH }) => width * fontScale);
  const names = distinctNames(
    rows.map(({ name }) => String(name.text)),
    NAME_LETTERS,
  );
  const hidden = columns.filter((_, index) => sumOf(widths.slice(0, index + 1)) > shownWidth + 1);

  const heading = (
    <View style={[styles.line, styles.heading, { height: 36 * fontScale, backgroundColor: border }]}>
      <View style={styles.names}>
        <Text variant="caption" style={styles.nameLine}>
          {nameLabel}
        </Text>
      </View>
      <ScrollView
        ref={labels}
        testID="headings"
        horizontal
        aria-hidden
        scrollEnabled={false}
        showsHorizontalScrollIndicator={false}
        style={styles.figures}
        contentContainerStyle={styles.figureLine}
      >
        {columns.map(({ label }, index) => (
          <Text
            key={index}
            variant="caption"
            numberOfLines={1}
            style={[styles.right, { width: widths[index] }]}
          >
            {label}
          </Text>
        ))}
      </ScrollView>
    </View>
  );

  return (
    <Column gap="xs">
      {hidden.length > 0 && (
        <Text variant="caption" aria-hidden style={styles.right}>
          Scroll sideways for {listOf(hidden.map(({ label }) => label))}
        </Text>
      )}
      <PinnedHeading heading={<View style={{ backgroundColor: page }}>{heading}</View>}>
        <Card style={styles.body}>
          <View style={styles.names}>
            {rows.map((row, line) => (
              <View key={row.key} style={[lineLook(row), styles.nameLine]}>
                <TableCell cell={{ ...row.name, text: names[line] ?? '' }} />
              </View>
            ))}
          </View>
          <ScrollView
            horizontal
            tabIndex={0}
            style={styles.figures}
            scrollEventThrottle={1}
            onScroll={({ nativeEvent }) =>
              labels.current?.scrollTo({ x: nativeEvent.contentOffset.x, animated: false })
            }
            // A screen that is covered measures 0, which is no reason to draw it again.
            onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setShownWidth(layout.width)}
          >
            <View>
              {rows.map((row) => (
                <View key={row.key} style={[lineLook(row), styles.figureLine]}>
                  {columns.map(({ label, spoken = label }, index) => (
                    <TableCell
                      key={index}
                      cell={row.cells[index] ?? { text: '' }}
                      width={widths[index]}
                      subject={`${row.name.text}, ${spoken}`}
                    />
                  ))}
                </View>
              ))}
            </View>
          </ScrollView>
        </Card>
      </PinnedHeading>
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  body: {
    flexDirection: 'row',
    gap: 0,
    padding: 0,
    borderTopWidth: 0,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
    overflow: 'hidden',
  },
  names: { flexGrow: 1, flexBasis: NAME_WIDTH, minWidth: NAME_WIDTH },
  figures: { flexGrow: 0, flexShrink: 1 },
  line: { flexDirection: 'row', alignItems: 'center' },
  ruled: { borderTopWidth: 1 },
  mine: { borderBottomWidth: 1, borderColor: colors.gold },
  nameLine: { paddingLeft: space.md },
  figureLine: { paddingRight: space.md },
  right: { textAlign: 'right' },
});
