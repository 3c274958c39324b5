import { typedWholeNumber } from '@/format/typedNumber';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { z } from 'zod';
import { Field, type FieldProps } from './Field';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';
import { TextBox } from './TextField';

interface Props extends FieldProps {
  /** NaN while the box is empty or holds no whole number, so that validation refuses it. */
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
  unit?: string;
}

/** A field's limits, read from the schema that enforces them. */
export const rangeOf = ({ minValue, maxValue }: z.ZodNumber) => ({
  min: minValue ?? 0,
  max: maxValue ?? Infinity,
});

export function NumberField({ value, onChange, min, max, step = 1, unit, ...field }: Props) {
  const { label, error, disabled } = field;
  const [typed, setTyped] = useState('');
  const text = Object.is(typedWholeNumber(typed), value) ? typed : Number.isNaN(value) ? '' : String(value);

  const nudge = (by: number) =>
    onChange(Number.isNaN(value) ? min : Math.min(max, Math.max(min, Math.round(value) + by)));
  const type = (next: string) => {
    setTyped(next);
    onChange(typedWholeNumber(next));
  };

  return (
    <Field {...field}>
      <Row>
        <IconButton
          icon="remove-outline"
          label={`Decrease ${label}`}
          disabled={disabled || value <= min}
          onPress={() => nudge(-step)}
        />
        <TextBox
          label={label}
          error={error}
          disabled={disabled}
          value={text}
          onChangeText={type}
          inputMode="numeric"
          selectTextOnFocus
          style={styles.input}
        />
        <IconButton
          icon="add-outline"
          label={`Increase ${label}`}
          disabled={disabled || value >= max}
          onPress={() => nudge(step)}
        />
        {unit ? (
          <Text variant="detail" grow>
            {unit}
          </Text>
        ) : null}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({ input: { width: 88, textAlign: 'center' } });
