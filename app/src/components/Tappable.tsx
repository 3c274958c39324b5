import { TOUCH_TARGET } from '@/theme/tokens';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { type Guarded, useTapGuard } from './taps/useTapGuard';

interface Props
  extends Omit<PressableProps, 'style' | 'onPress' | 'onPressIn' | 'onPressOut'>, Pick<Guarded, 'means'> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of everything that can be tapped: large enough for a thumb, visibly pressed, and guarded against slips. */
export function Tappable({ style, disabled, onPress, means, ...rest }: Props) {
  const guard = useTapGuard({ onPress, means, disabled, label: rest['aria-label'] });
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...guard}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});
