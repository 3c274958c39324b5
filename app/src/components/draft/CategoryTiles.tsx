import { Column, Row } from '@/components/Layout';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { usePalette } from '@/theme/surface';
import { space } from '@/theme/tokens';
import { CATEGORIES, type CategoryId } from '@fcl/core/cricket/categories';
import { formatCategory } from '@fcl/core/cricket/categoryValue';
import type { PlayingRecord } from '@fcl/core/protocol/cricket';
import { countOf } from '@fcl/core/text/phrases';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Line } from './Line';
import { useRules } from './selectors';

function explain(category: CategoryId, past: PlayingRecord): string {
  const { label, definition, rate } = CATEGORIES[category];
  return `${label}: ${definition}${rate ? ` From ${countOf(rate.balls(past), 'ball')}.` : ''}`;
}

/** A player's past in each category that this draft counts. A tap on one says what it means. */
export function CategoryTiles({ past }: { past: PlayingRecord }) {
  const { card, border, accent } = usePalette();
  const [asked, setAsked] = useState<CategoryId>();
  return (
    <Column gap="xs">
      <Row wrap gap="xs" style={styles.tiles}>
        {useRules().enabledCategories.map((category) => {
          const figure = formatCategory(category, past);
          const { shortLabel, rate } = CATEGORIES[category];
          const balls = rate?.balls(past);
          return (
            <Tappable
              key={category}
              onPress={() => setAsked(category)}
              style={[
                styles.tile,
                { backgroundColor: card, borderColor: category === asked ? accent : border },
              ]}
            >
              <Line variant="label">{figure}</Line>
              <Line variant="caption">
                {balls ? `${shortLabel} · ${countOf(balls, 'ball')}` : shortLabel}
              </Line>
            </Tappable>
          );
        })}
      </Row>
      <Text variant="detail" aria-live="polite" style={styles.meaning}>
        {asked ? explain(asked, past) : 'Tap a figure for its meaning.'}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderRadius: space.sm,
    borderWidth: 1,
  },
  // Two lines, so that nothing below moves when a meaning appears.
  meaning: { minHeight: 38 },
});
