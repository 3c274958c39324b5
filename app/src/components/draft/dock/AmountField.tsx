import { MOST_FONT_SCALE } from '@/components/draft/Line';
import { inputStyles } from '@/components/Field';
import { colors } from '@/theme/tokens';
import { memo, useRef } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { DOCK_BUTTON_HEIGHT } from './DockButton';
import { useHotkey } from './Hotkey';

interface Props {
  label: string;
  placeholder: string;
  value: string;
  isInvalid: boolean;
  onChange: (text: string) => void;
  /** Absent while there is nothing to send. */
  onSubmit?: () => void;
}

export const AmountField = memo(function AmountField({
  label,
  placeholder,
  value,
  isInvalid,
  onChange,
  onSubmit,
}: Props) {
  const input = useRef<TextInput>(null);
  useHotkey('123456789', () => input.current?.focus());
  return (
    <TextInput
      ref={input}
      aria-label={label}
      placeholder={placeholder}
      placeholderTextColor={colors.slate}
      inputMode="numeric"
      enterKeyHint="send"
      aria-invalid={isInvalid}
      maxFontSizeMultiplier={MOST_FONT_SCALE}
      value={value}
      onChangeText={onChange}
      onSubmitEditing={onSubmit}
      style={[inputStyles.box, inputStyles.text, styles.field, isInvalid && styles.invalid]}
    />
  );
});

const styles = StyleSheet.create({
  field: { width: 60, minHeight: DOCK_BUTTON_HEIGHT, paddingLeft: 0, paddingRight: 0, textAlign: 'center' },
  invalid: { borderColor: colors.destructive, backgroundColor: colors.paleRed },
});
