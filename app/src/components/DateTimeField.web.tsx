import { deviceTimeZone } from '@/format/time';
import { tz } from '@date-fns/tz';
import { instantOfWallTime } from '@fcl/core/tournament/leagueTime';
import { format } from 'date-fns/format';
import { type CSSProperties, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { DateTimeFieldProps } from './DateTimeField';
import { Field, inputLook } from './Field';

export function DateTimeField({
  value,
  onChange,
  timeZone = deviceTimeZone(),
  ...field
}: DateTimeFieldProps) {
  // The browser reports a half-typed date as empty, and writing the old value back would undo the typing.
  const [typed, setTyped] = useState<string>();

  const type = (text: string) => {
    setTyped(text);
    const wallTime = Date.parse(`${text}Z`);
    if (wallTime > 0) onChange(instantOfWallTime(wallTime, timeZone));
  };

  return (
    <Field {...field}>
      <input
        type="datetime-local"
        aria-label={field.label}
        disabled={field.disabled}
        value={typed ?? format(value, "yyyy-MM-dd'T'HH:mm", { in: tz(timeZone) })}
        onChange={(event) => type(event.target.value)}
        onBlur={() => setTyped(undefined)}
        style={{ ...(StyleSheet.flatten(inputLook(field)) as CSSProperties), boxSizing: 'border-box' }}
      />
    </Field>
  );
}
