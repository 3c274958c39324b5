import { usePalette } from '@/theme/surface';
import { space } from '@/theme/tokens';
import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './Card';
import { Icon } from './Icon';
import { RowText } from './RowText';
import { Tappable } from './Tappable';

interface RowProps {
  title: string;
  detail?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Makes the whole row one button, so put no other inside it. */
  onPress?: () => void;
}

/** One card of rows, with a rule between each and the next. */
export function RowGroup({ children }: { children: ReactNode }) {
  const { border } = usePalette();
  return (
    <Card style={styles.group}>
      {(Children.toArray(children) as ReactElement[]).map((row, index) => (
        <View key={row.key} style={index > 0 && [styles.ruled, { borderColor: border }]}>
          {row}
        </View>
      ))}
    </Card>
  );
}

export function GroupRow({ title, detail, leading, trailing, onPress }: RowProps) {
  const Box = onPress ? Tappable : View;
  return (
    <Box onPress={onPress} style={styles.row}>
      {leading}
      <RowText label={title} detail={detail} />
      {trailing}
      {onPress && <Icon name="chevron-forward-outline" tone="muted" size={18} />}
    </Box>
  );
}

const styles = StyleSheet.create({
  group: { gap: 0, padding: 0 },
  ruled: { borderTopWidth: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.lg,
    paddingRight: space.md,
    paddingVertical: 10,
  },
});
