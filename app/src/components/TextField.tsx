import { colors } from '@/theme/tokens';
import { TextInput, type TextInputProps } from 'react-native';
import { Field, type FieldProps, inputLook } from './Field';

type Props = FieldProps & TextInputProps;

export function TextField({ hint, ...input }: Props) {
  return (
    <Field label={input.label} hint={hint} error={input.error}>
      <TextBox {...input} />
    </Field>
  );
}

/** The input alone: its label is only spoken. */
export function TextBox({ label, error, disabled, style, ...input }: Omit<Props, 'hint'>) {
  return (
    <TextInput
      aria-label={label}
      readOnly={disabled}
      placeholderTextColor={colors.slate}
      style={[inputLook({ error, disabled }), style]}
      {...input}
    />
  );
}
