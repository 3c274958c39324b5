import { colors, fonts, radius, space } from '@/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from './Layout';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  disabled?: boolean;
}

/** A label above a control, and its error or hint below. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  return (
    <Column gap="xs">
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <Text variant="detail" tone="bad" role="alert" aria-live="polite">
          {error}
        </Text>
      ) : null}
      {hint ? <Text variant="detail">{hint}</Text> : null}
    </Column>
  );
}

export const inputLook = ({ error, disabled }: Omit<FieldProps, 'label'>) => [
  inputStyles.box,
  inputStyles.text,
  !!error && inputStyles.invalid,
  disabled && inputStyles.disabled,
];

export const inputStyles = StyleSheet.create({
  box: {
    minHeight: 48,
    paddingLeft: space.md,
    paddingRight: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderStyle: 'solid',
    borderColor: colors.inputBorder,
    backgroundColor: colors.white,
  },
  // Below 16, Safari zooms the page when a field takes focus.
  text: { fontFamily: fonts.regular, fontSize: 16, color: colors.ink },
  invalid: { borderColor: colors.destructive },
  disabled: { backgroundColor: colors.lilac },
});
