import { Row } from '@/components/Layout';
import { usePalette } from '@/theme/surface';
import { space } from '@/theme/tokens';
import { CATEGORIES, type CategoryId } from '@fcl/core/cricket/categories';
import { StyleSheet, View } from 'react-native';
import { Line } from './Line';
import { useRules } from './selectors';

interface Props {
  figureFor: (category: CategoryId, index: number) => string;
  oneRow?: boolean;
}

/** A small tile for each category that this draft counts. */
export function CategoryTiles({ figureFor, oneRow }: Props) {
  const { card, border } = usePalette();
  return (
    <Row wrap={!oneRow} gap="xs">
      {useRules().enabledCategories.map((category, index) => {
        const figure = figureFor(category, index);
        const { label, shortLabel } = CATEGORIES[category];
        return (
          <View
            key={category}
            accessible
            role="group"
            aria-label={`${label}: ${figure}`}
            style={[styles.tile, { backgroundColor: card, borderColor: border }]}
          >
            <Line variant="label">{figure}</Line>
            <Line variant="caption">{shortLabel}</Line>
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: '18%',
    alignItems: 'center',
    paddingVertical: space.xs,
    borderRadius: space.sm,
    borderWidth: 1,
  },
});
