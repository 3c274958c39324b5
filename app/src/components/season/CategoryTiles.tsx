import { CATEGORIES } from '@fcl/core/scoring/categories';
import { StyleSheet } from 'react-native';
import { radius, space } from '../../theme/tokens';
import { Card } from '../Card';
import { Row } from '../Layout';
import { Text } from '../Text';
import type { RankedFigure } from './rankedFigures';

interface Props {
  figures: RankedFigure[];
  onOpen: (figure: RankedFigure) => void;
}

/** One team's figures and ranks, all in view at once. */
export function CategoryTiles({ figures, onOpen }: Props) {
  return (
    <Row wrap style={styles.grid}>
      {figures.map((figure) => (
        <Card key={figure.category} onPress={() => onOpen(figure)} style={styles.tile}>
          <Text variant="section" center figures>
            {figure.text}{' '}
            <Text variant="caption" tone="accent">
              {figure.place}
            </Text>
          </Text>
          <Text variant="caption" center>
            {CATEGORIES[figure.category].label}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    gap: 0,
    padding: 0,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
});
