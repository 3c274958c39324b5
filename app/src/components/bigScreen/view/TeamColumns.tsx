import type { CellScene } from '@/components/bigScreen/boardScene';
import type { Part } from '@/components/bigScreen/scene';
import { BIG_SCREEN, colors, roleColor } from '@/theme/tokens';
import { memo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Big, Box, useCanvas } from './parts';

const UPRIGHT_COLUMN_WIDTH = 200;
/** With more rows than this, a cell has room for one line. */
const MOST_TALL_ROWS = 14;
/** Up to these there is room for larger type, and for a cell's name, role and price side by side. */
const MOST_WIDE = { columns: 6, rows: 16 };
const LARGE_LETTERS_ACROSS = 72;

export const TeamColumns = memo(function TeamColumns({ rows, columns }: Part<'board'>) {
  const { unit, isUpright } = useCanvas();
  const isWide = !isUpright && columns.length <= MOST_WIDE.columns && rows <= MOST_WIDE.rows;
  const shape = isWide ? 'wide' : isUpright || rows <= MOST_TALL_ROWS ? 'tall' : 'thin';
  const hasLargeNames =
    isWide && columns.every(({ name = '' }) => name.length * columns.length <= LARGE_LETTERS_ACROSS);
  const nameHeight = 1.25 * (hasLargeNames ? BIG_SCREEN.type.body : 2 * BIG_SCREEN.type.small) * unit;
  const board = (
    <Box role="region" aria-label="Board" row grow gap={4} style={styles.stretched}>
      {columns.map(({ id, name, purse, standing, isMarked, cells }) => {
        const color = isMarked ? colors.plum : undefined;
        return (
          <Box key={id} grow gap={3} style={isUpright && { width: UPRIGHT_COLUMN_WIDTH * unit }}>
            <Box pad={6} fill={isMarked ? colors.brightGold : colors.bar}>
              <Big
                size={hasLargeNames ? 'body' : 'small'}
                lines={hasLargeNames ? 1 : 2}
                center
                color={color}
                style={{ height: nameHeight }}
              >
                {name}
              </Big>
              <Big size="heading" center tone="accent" color={color}>
                {purse}
              </Big>
              <Big size="small" center tone="muted" color={color}>
                {standing}
              </Big>
            </Box>
            {Array.from({ length: rows }, (_, row) => (
              <Cell key={row} cell={cells[row]} shape={shape} />
            ))}
          </Box>
        );
      })}
    </Box>
  );
  return isUpright ? (
    <ScrollView horizontal tabIndex={0}>
      {board}
    </ScrollView>
  ) : (
    board
  );
});

function Cell({ cell, shape }: { cell: CellScene | undefined; shape: 'wide' | 'tall' | 'thin' }) {
  const { unit, isUpright } = useCanvas();
  const style = [
    styles.cell,
    { paddingHorizontal: 6 * unit },
    isUpright && { flexGrow: 0, height: 68 * unit },
  ];
  if (!cell) return <Box grow fill={colors.plumCard} style={style} />;
  const size = ({ wide: 'body', tall: 'small', thin: 'fine' } as const)[shape];
  const isTall = shape === 'tall';
  return (
    <Box grow row={!isTall} fill={roleColor(cell.role)} style={style}>
      <Big size={shape === 'wide' ? 'small' : size} color={colors.plum} grow={!isTall}>
        {cell.name}
      </Big>
      <Box row gap={shape === 'wide' ? 8 : 0}>
        <Big size="fine" color={colors.plum} grow={isTall}>
          {shape !== 'thin' && cell.tag}
        </Big>
        <Big size={size} color={colors.plum}>
          {cell.price}
        </Big>
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  stretched: { alignItems: 'stretch' },
  cell: { justifyContent: 'center', overflow: 'hidden' },
});
