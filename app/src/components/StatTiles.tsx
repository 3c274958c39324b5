import { StyleSheet } from 'react-native';
import { radius, space } from '../theme/tokens';
import { Card } from './Card';
import { Row } from './Layout';
import { Text } from './Text';

export function StatTiles({ stats }: { stats: { label: string; value: string | number }[] }) {
  return (
    <Row wrap style={styles.grid}>
      {stats.map(({ label, value }) => (
        <Card key={label} style={styles.tile}>
          <Text variant="section" center figures>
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
  tile: { flexGrow: 1, flexBasis: '30%', gap: 0, padding: space.sm, borderRadius: radius.control },
});
