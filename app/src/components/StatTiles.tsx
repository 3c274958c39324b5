import { radius, space } from '@/theme/tokens';
import { StyleSheet } from 'react-native';
import { Card } from './Card';
import { Row } from './Layout';
import { Text } from './Text';

const LONG_VALUE = 7;

interface Stat {
  label: string;
  value: string | number;
  /** Smaller, after the value. */
  note?: string;
  onPress?: () => void;
}

export function StatTiles({ stats }: { stats: Stat[] }) {
  const hasLongValue = stats.some(({ value }) => String(value).length > LONG_VALUE);
  return (
    <Row wrap style={styles.grid}>
      {stats.map(({ label, value, note, onPress }) => (
        <Card key={label} onPress={onPress} style={styles.tile}>
          <Text variant={hasLongValue ? 'cardTitle' : 'section'} center figures>
            {value}
            {note ? <Text variant="caption" tone="accent">{` ${note}`}</Text> : null}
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
