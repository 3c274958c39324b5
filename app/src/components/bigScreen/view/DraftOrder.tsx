import type { Part } from '@/components/bigScreen/scene';
import { colors } from '@/theme/tokens';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Big, Box, useCanvas } from './parts';

const REVEAL_EVERY_MS = 700;
const LONGEST_LARGE_NAME = 12;

/** An order is revealed once, and not again when the draft starts or the line comes back. */
let lastRevealed = '';

/** How many slots at the top of the order are still covered. They are turned over from the last to the first. */
function useCoveredSlots(order: string, slots: number): number {
  const [isMotionReduced, setIsMotionReduced] = useState(false);
  useEffect(() => void AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced), []);
  const [reveal, setReveal] = useState({ order: lastRevealed, covered: 0 });
  const covered = !order || isMotionReduced ? 0 : reveal.order === order ? reveal.covered : slots;
  useEffect(() => {
    if (covered === 0) return void (lastRevealed = order);
    const timer = setTimeout(() => setReveal({ order, covered: covered - 1 }), REVEAL_EVERY_MS);
    return () => clearTimeout(timer);
  }, [order, covered]);
  return covered;
}

/** The teams, with their slots once the order is set. */
export function DraftOrder({ teams, seats, isSet, columns }: Part<'order'> & { columns: number }) {
  const { isUpright } = useCanvas();
  const covered = useCoveredSlots(isSet ? teams.map(({ id }) => id).join() : '', teams.length);
  const perColumn = Math.ceil(seats / (isUpright ? 1 : columns));
  const nameSize =
    columns > 1 && teams.some(({ name }) => name.length > LONGEST_LARGE_NAME) ? 'body' : 'name';

  function renderSlot(index: number) {
    const team = index < covered ? undefined : teams[index];
    return (
      <Box
        key={index}
        row
        gap={20}
        pad={5}
        fill={index === covered && covered > 0 ? colors.bar : colors.clear}
      >
        {isSet && (
          <Big size="name" tone="accent" style={styles.whole}>
            {String(index + 1).padStart(2, '\u2007')}
          </Big>
        )}
        <Big size={nameSize} grow tone={team ? 'heading' : 'muted'}>
          {team?.name ?? (index < covered ? '?' : 'Open seat')}
        </Big>
        <Big size="small" tone="accent" style={styles.whole}>
          {team?.loyalty}
        </Big>
        <Big size="small" tone={team?.isHere ? 'good' : 'muted'} style={styles.whole}>
          {team && team.isHere !== null && (team.isHere ? 'Here' : 'Away')}
        </Big>
      </Box>
    );
  }

  const slots = Array.from({ length: seats }, (_, index) => renderSlot(index));
  return (
    <Box role="region" aria-label="Teams" grow gap={12}>
      <Big size="body" tone="muted" lines={2}>
        {isSet ? 'Draft order' : 'The order is rolled when the draft starts'}
      </Big>
      <Box row="wide" gap={48} style={styles.stretched}>
        {Array.from({ length: Math.ceil(seats / perColumn) }, (_, column) => (
          <Box key={column} grow gap={4}>
            {slots.slice(column * perColumn, (column + 1) * perColumn)}
          </Box>
        ))}
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({ whole: { flexShrink: 0 }, stretched: { alignItems: 'stretch' } });
