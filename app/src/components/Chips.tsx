import type { Choice } from '@/format/choices';
import { usePalette } from '@/theme/surface';
import { colors, TOUCH_TARGET } from '@/theme/tokens';
import { StyleSheet } from 'react-native';
import { Row } from './Layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

/** One choice among a few. */
export function Chips<Value>({ label, choices, value, onChange, disabled }: ChoiceProps<Value>) {
  const palette = usePalette();
  return (
    <Row role="radiogroup" aria-label={label} wrap>
      {choices.map((choice) => {
        const isChosen = choice.value === value;
        return (
          <Tappable
            key={String(choice.value)}
            role="radio"
            aria-checked={isChosen}
            disabled={disabled}
            onPress={() => onChange(choice.value)}
            style={[
              styles.chip,
              { backgroundColor: palette.card },
              isChosen && { backgroundColor: palette.selected, borderColor: palette.selected },
            ]}
          >
            <Text variant="label" center color={isChosen ? palette.onSelected : palette.heading}>
              {choice.label}
            </Text>
          </Tappable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    paddingHorizontal: 14,
    borderRadius: TOUCH_TARGET / 2,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
});
