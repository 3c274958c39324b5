import { distinctNames } from '@/format/distinctNames';
import { usePalette } from '@/theme/surface';
import { colors, space } from '@/theme/tokens';
import { sumOf } from '@fcl/core/statistics';
import { listOf } from '@fcl/core/text/phrases';
import { Fragment, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from './Card';
import { Column } from './Layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface TableColumn {
  label: string;
  /** Said by screen readers in place of a short label. */
  spoken?: string;
  width?: number;
}

interface TableCell {
  text: string | number;
  /** A smaller second line. */
  note?: string;
  onPress?: () => void;
}

interface TableRow {
  key: string;
  name: TableCell;
  cells: TableCell[];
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
/** Headings come again this often, so that a small phone always has them in view. */
const ROWS_PER_HEADING = 6;

/** Names stay pinned while the figures scroll sideways. */
export function Table({ nameLabel, columns, rows }: Props) {
  const { border } = usePalette();
  const { fontScale } = useWindowDimensions();
  const [shownWidth, setShownWidth] = useState(Infinity);
  const headLook = [styles.line, { height: 36 * fontScale, backgroundColor: border }];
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
  const isHeaded = (line: number) => line === 0 || (line % ROWS_PER_HEADING === 0 && line < rows.length - 1);
  const hidden = columns.filter((_, index) => sumOf(widths.slice(0, index + 1)) > shownWidth + 1);

  return (
    <Column gap="xs">
      {hidden.length > 0 && (
        <Text variant="caption" aria-hidden style={styles.right}>
          Scroll sideways for {listOf(hidden.map(({ label }) => label))}
        </Text>
      )}
      <Card style={styles.table}>
        <View style={styles.names}>
          {rows.map((row, line) => (
            <Fragment key={row.key}>
              {isHeaded(line) && (
                <View style={[headLook, styles.nameLine]}>
                  <Text variant="caption">{nameLabel}</Text>
                </View>
              )}
              <View style={[lineLook(row), styles.nameLine]}>
                <Cell cell={{ ...row.name, text: names[line] ?? '' }} />
              </View>
            </Fragment>
          ))}
        </View>
        <ScrollView
          horizontal
          tabIndex={0}
          style={styles.figures}
          // A screen that is covered measures 0, which is no reason to draw it again.
          onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setShownWidth(layout.width)}
        >
          <View>
            {rows.map((row, line) => (
              <Fragment key={row.key}>
                {isHeaded(line) && (
                  <View aria-hidden style={[headLook, styles.figureLine]}>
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
                  </View>
                )}
                <View style={[lineLook(row), styles.figureLine]}>
                  {columns.map(({ label, spoken = label }, index) => (
                    <Cell
                      key={index}
                      cell={row.cells[index] ?? { text: '' }}
                      width={widths[index]}
                      subject={`${row.name.text}, ${spoken}`}
                    />
                  ))}
                </View>
              </Fragment>
            ))}
          </View>
        </ScrollView>
      </Card>
    </Column>
  );
}

function Cell({
  cell: { text, note, onPress },
  width,
  subject,
}: {
  cell: TableCell;
  width?: number;
  subject?: string;
}) {
  const Box = onPress ? Tappable : View;
  const isFigure = width !== undefined;
  return (
    <Box
      accessible
      role={onPress ? 'button' : 'group'}
      aria-label={subject && [`${subject}: ${text}`, note].filter(Boolean).join(', ')}
      onPress={onPress}
      style={isFigure ? { width } : styles.name}
    >
      <Text variant="label" figures={isFigure} numberOfLines={note ? 1 : 2} style={isFigure && styles.right}>
        {text}
      </Text>
      {note ? (
        <Text variant="caption" figures={isFigure} numberOfLines={1} style={isFigure && styles.right}>
          {note}
        </Text>
      ) : null}
    </Box>
  );
}

const styles = StyleSheet.create({
  table: { flexDirection: 'row', gap: 0, padding: 0, overflow: 'hidden' },
  names: { flexGrow: 1, flexBasis: NAME_WIDTH, minWidth: NAME_WIDTH },
  figures: { flexGrow: 0, flexShrink: 1 },
  line: { flexDirection: 'row', alignItems: 'center' },
  ruled: { borderTopWidth: 1 },
  mine: { borderBottomWidth: 1, borderColor: colors.gold },
  nameLine: { paddingLeft: space.md },
  figureLine: { paddingRight: space.md },
  name: { flex: 1 },
  right: { textAlign: 'right' },
});
