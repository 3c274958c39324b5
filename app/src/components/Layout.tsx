import { styleFor } from '@/theme/styleFor';
import { space } from '@/theme/tokens';
import { StyleSheet, View, type ViewProps } from 'react-native';

interface Props extends ViewProps {
  gap?: keyof typeof space | 0;
  grow?: boolean;
}

export function Column({ gap = 'sm', grow, style, ...rest }: Props) {
  return <View style={[gapOf(gap && space[gap]), grow && styles.grow, style]} {...rest} />;
}

export function Row({ wrap, style, ...rest }: Props & { wrap?: boolean }) {
  return <Column style={[styles.row, wrap && styles.wrap, style]} {...rest} />;
}

const gapOf = styleFor((gap: number) => ({ gap }));
const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
