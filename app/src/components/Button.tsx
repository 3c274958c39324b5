import { useIsOnline } from '@/stores/connection';
import { usePalette } from '@/theme/surface';
import { colors, radius, space } from '@/theme/tokens';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: 'primary' | 'secondary' | 'danger' | 'quiet';
  icon?: IconName;
  /** What a screen reader says, when the label alone is not enough. */
  spoken?: string;
  /** For a button that makes a move, or can change by itself: see `useTapGuard`. */
  means?: string;
  busy?: boolean;
  disabled?: boolean;
  /** It changes something on the server, so it is disabled while offline. */
  online?: boolean;
  compact?: boolean;
  grow?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps) {
  const {
    label,
    onPress,
    kind = 'primary',
    icon,
    spoken,
    means,
    busy,
    disabled,
    online,
    compact,
    grow,
    style,
  } = props;
  const palette = usePalette();
  const isOnline = useIsOnline();
  const isUnavailable = disabled || (online && !isOnline);
  const [color, backgroundColor, borderColor = backgroundColor] = {
    // Faded gold turns muddy on purple.
    primary: isUnavailable ? [palette.heading, palette.unavailable] : [colors.plum, colors.gold],
    secondary: [palette.heading, colors.clear, colors.inputBorder],
    danger: [colors.white, colors.destructive],
    quiet: [palette.accent, colors.clear],
  }[kind];

  return (
    <Tappable
      aria-label={spoken ?? label}
      aria-busy={busy}
      disabled={isUnavailable || busy}
      means={means}
      onPress={onPress}
      style={[
        styles.button,
        !compact && styles.roomy,
        { backgroundColor, borderColor },
        grow && styles.grow,
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && <Icon name={icon} size={18} color={color} />
      )}
      <Text variant={compact ? 'label' : 'cardTitle'} color={color} center figures style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  roomy: { minHeight: 50, paddingHorizontal: space.lg },
  grow: { flex: 1 },
  label: { flexShrink: 1 },
});
