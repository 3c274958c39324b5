import { usePalette } from '@/theme/surface';
import { radius } from '@/theme/tokens';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** For a button that makes a move, or can change by itself: see `useTapGuard`. */
  means?: string;
  disabled?: boolean;
  /** Without its square, for headers and rows. */
  bare?: boolean;
}

export function IconButton({ icon, label, onPress, means, disabled, bare }: Props) {
  const { card, border } = usePalette();
  return (
    <Tappable
      aria-label={label}
      disabled={disabled}
      means={means}
      onPress={onPress}
      style={[styles.button, !bare && [styles.square, { backgroundColor: card, borderColor: border }]]}
    >
      <Icon name={icon} size={22} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
  square: { borderRadius: radius.control, borderWidth: 1 },
});
