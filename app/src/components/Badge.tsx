import { colors, fonts, radius, space } from '@/theme/tokens';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

export const MOODS = {
  neutral: { color: colors.plum, fill: colors.lilac },
  attention: { color: colors.bronze, fill: colors.cream },
  good: { color: colors.green, fill: colors.paleGreen },
  bad: { color: colors.red, fill: colors.paleRed },
};
export type Mood = keyof typeof MOODS;

interface Props {
  label: string;
  mood?: Mood;
  /** In place of the mood's fill. */
  fill?: string;
}

export function Badge({ label, mood = 'neutral', fill = MOODS[mood].fill }: Props) {
  return (
    <View style={[styles.badge, { backgroundColor: fill }]}>
      <Text variant="caption" color={MOODS[mood].color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: space.sm, paddingVertical: 2, borderRadius: radius.pill },
  label: { fontFamily: fonts.bold, fontSize: 11, textTransform: 'uppercase' },
});
