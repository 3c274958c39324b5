import { colors, radius, space } from '@/theme/tokens';
import { StyleSheet, View } from 'react-native';
import type { ChoiceProps } from './Chips';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** Switches between the views of one screen. */
export function Segments<Value>({ label, choices, value, onChange }: Omit<ChoiceProps<Value>, 'disabled'>) {
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {choices.map((choice) => {
        const isChosen = choice.value === value;
        return (
          <Tappable
            key={String(choice.value)}
            role="tab"
            aria-selected={isChosen}
            onPress={() => onChange(choice.value)}
            style={[styles.segment, isChosen && styles.chosen]}
          >
            <Text
              variant="label"
              center
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              color={isChosen ? colors.plum : colors.silver}
            >
              {choice.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radius.control, backgroundColor: colors.plumCard },
  segment: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.xs, borderRadius: radius.control },
  chosen: { backgroundColor: colors.gold },
});
