import { TextBox } from '@/components/TextField';
import { typedWholeNumber } from '@/format/typedNumber';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

export const LIMIT_BOX_WIDTH = 60;
/** Stands for text that is no whole number. Every limit's schema refuses it. */
const UNREADABLE = -1;

function read(text: string): number | null {
  const number = typedWholeNumber(text);
  if (text.trim() === '') return null;
  return Number.isNaN(number) ? UNREADABLE : number;
}

interface Props {
  label: string;
  value: number | null;
  /** What an empty box means. */
  blank?: 0 | null;
  onChange: (value: number | null) => void;
}

/** A small box for a limit that may be left empty. */
export function LimitBox({ label, value, blank = null, onChange }: Props) {
  const [typed, setTyped] = useState('');
  const shown = value === blank ? '' : String(value);
  return (
    <TextBox
      label={label}
      inputMode="numeric"
      placeholder="–"
      selectTextOnFocus
      error={value === UNREADABLE ? 'Enter a whole number.' : undefined}
      value={(read(typed) ?? blank) === value ? typed : shown}
      onChangeText={(text) => {
        setTyped(text);
        onChange(read(text) ?? blank);
      }}
      style={styles.box}
    />
  );
}

const styles = StyleSheet.create({ box: { width: LIMIT_BOX_WIDTH, minHeight: 44, textAlign: 'center' } });
