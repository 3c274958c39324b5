import { formatDateTime } from '@/format/time';
import { colors } from '@/theme/tokens';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import { Field, type FieldProps, inputStyles } from './Field';
import { Row } from './Layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface DateTimeFieldProps extends FieldProps {
  value: number;
  onChange: (instant: number) => void;
  /** The zone that the time is shown and entered in; the device's by default. */
  timeZone?: string;
}

export function DateTimeField({ value, onChange, timeZone, ...field }: DateTimeFieldProps) {
  const shown = formatDateTime(value, timeZone);

  // Android has a date dialog and a time dialog, but none for both.
  const ask = (mode: 'date' | 'time', from: Date, then: (chosen: Date) => void) =>
    DateTimePickerAndroid.open({
      mode,
      value: from,
      timeZoneName: timeZone,
      onValueChange: (_, chosen) => then(chosen),
    });
  const askDateThenTime = () =>
    ask('date', new Date(value), (day) => ask('time', day, (chosen) => onChange(chosen.getTime())));

  return (
    <Field {...field}>
      {Platform.OS === 'ios' ? (
        <Row>
          <DateTimePicker
            aria-label={field.label}
            mode="datetime"
            themeVariant="light"
            accentColor={colors.bar}
            value={new Date(value)}
            timeZoneName={timeZone}
            disabled={field.disabled}
            onValueChange={(_, chosen) => onChange(chosen.getTime())}
          />
        </Row>
      ) : (
        <Tappable
          aria-label={`${field.label}: ${shown}`}
          disabled={field.disabled}
          onPress={askDateThenTime}
          style={inputStyles.box}
        >
          <Text style={inputStyles.text}>{shown}</Text>
        </Tappable>
      )}
    </Field>
  );
}
