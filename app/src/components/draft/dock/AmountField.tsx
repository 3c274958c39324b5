import { MOST_FONT_SCALE } from '@/components/draft/Line';
import { inputStyles } from '@/components/Field';
import { colors } from '@/theme/tokens';
import { useRef } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { DOCK_BUTTON_HEIGHT } from './DockButton';
import { useHotkey } from './Hotkey';

interface Props {
  label: string;
  placeholder: string;
  value: string;
  onChange: (digits: string) => void;
  onSubmit: () => void;
}

export function AmountField({ label, placeholder, value, onChange, onSubmit }: Props) {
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
      maxLength={4}
      maxFontSizeMultiplier={MOST_FONT_SCALE}
      value={value}
      onChangeText={(typed) => onChange(typed.replace(/\D/g, '').replace(/^0+/, ''))}
      onSubmitEditing={() => value !== '' && onSubmit()}
      style={[inputStyles.box, inputStyles.text, styles.field]}
    />
  );
}

const styles = StyleSheet.create({
  field: { width: 66, minHeight: DOCK_BUTTON_HEIGHT, paddingLeft: 0, paddingRight: 0, textAlign: 'center' },
});
