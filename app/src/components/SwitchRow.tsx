import { colors, radius, space } from '@/theme/tokens';
import { Pressable, StyleSheet, Switch } from 'react-native';
import { Card } from './Card';
import { useTapGuard } from './taps/useTapGuard';
import { Text } from './Text';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (isOn: boolean) => void;
  /** Flipping it is a move, so a double tap flips it once. */
  isMove?: boolean;
  disabled?: boolean;
}

// The second is react-native-web's own; without it the thumb turns teal.
const THUMB = { thumbColor: colors.white, activeThumbColor: colors.gold };

export function SwitchRow({ label, hint, value, onChange, isMove, disabled }: Props) {
  const guard = useTapGuard({ onPress: () => onChange(!value), means: isMove ? label : undefined, disabled });
  return (
    <Card style={styles.row}>
      {/* The words widen the switch's target; the switch alone is spoken and focused. */}
      <Pressable accessible={false} tabIndex={-1} disabled={disabled} style={styles.words} {...guard}>
        <Text variant="label">{label}</Text>
        {hint ? <Text variant="detail">{hint}</Text> : null}
      </Pressable>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={() => guard.onPress()}
        testID={guard.testID}
        disabled={disabled}
        trackColor={{ false: colors.inputBorder, true: colors.bar }}
        style={styles.switch}
        {...THUMB}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 0,
    paddingRight: space.md,
    borderRadius: radius.control,
  },
  words: { flex: 1, padding: space.md, paddingRight: 0 },
  switch: { height: 30 },
});
