import { choicesOf } from '@/format/choices';
import { Chips } from './Chips';
import { Field, type FieldProps } from './Field';

interface Props<Value extends string> extends FieldProps {
  labels: Record<Value, string>;
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function ChipsField<Value extends string>({ labels, value, onChange, ...field }: Props<Value>) {
  return (
    <Field {...field}>
      <Chips<Value | undefined>
        label={field.label}
        choices={choicesOf(labels)}
        value={value}
        onChange={(chosen) => chosen && onChange(chosen)}
      />
    </Field>
  );
}
