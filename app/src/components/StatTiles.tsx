import { StyleSheet } from 'react-native';
import { radius, space } from '../theme/tokens';
import { Card } from './Card';
import { Row } from './Layout';
import { Text } from './Text';

const LONG_VALUE = 7;

export function StatTiles({ stats }: { stats: { label: string; value: string | number }[] }) {
  const hasLongValue = stats.some(({ value }) => String(value).length > LONG_VALUE);
  return (
    <Row wrap style={styles.grid}>
      {stats.map(({ label, value }) => (
        <Card key={label} style={styles.tile}>
          <Text variant={hasLongValue ? 'cardTitle' : 'section'} center figures>
            {value}
          </Text>
          <Text variant="caption" center>
            {label}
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
    padding: 2,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
});
