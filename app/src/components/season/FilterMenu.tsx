import type { ChoiceProps } from '@/components/Chips';
import { Icon } from '@/components/Icon';
import { ChoiceSheet } from '@/components/SelectField';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { usePalette } from '@/theme/surface';
import { colors, space, TOUCH_TARGET } from '@/theme/tokens';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

/** A chip that opens its choices in a sheet. It is filled unless the first choice stands. */
export function FilterMenu<Value>(props: ChoiceProps<Value>) {
  const { label, choices, value } = props;
  const palette = usePalette();
  const [isOpen, setIsOpen] = useState(false);
  const chosen = choices.find((choice) => choice.value === value);
  const isSet = chosen !== choices[0];
  const color = isSet ? palette.onSelected : palette.heading;
  return (
    <>
      <Tappable
        aria-label={`${label}: ${chosen?.label}`}
        onPress={() => setIsOpen(true)}
        style={[styles.chip, { backgroundColor: isSet ? palette.selected : palette.card }]}
      >
        <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
          {isSet ? chosen?.label : label}
        </Text>
        <Icon name="chevron-down-outline" size={14} color={color} />
      </Tappable>
      {isOpen && <ChoiceSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: space.sm,
    borderRadius: TOUCH_TARGET / 2,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
  label: { flexShrink: 1 },
});
