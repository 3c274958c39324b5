import { styleFor } from '@/theme/styleFor';
import { type Tone, usePalette } from '@/theme/surface';
import { typeScale } from '@/theme/tokens';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

type Variant = keyof typeof typeScale;

interface Props extends TextProps {
  variant?: Variant;
  tone?: Tone;
  /** For text on a fill of its own. */
  color?: string;
  /** Digits of equal width, for clocks, prices and tables. */
  figures?: boolean;
  center?: boolean;
  /** Takes the free width of a row, and wraps or truncates within it. */
  grow?: boolean;
}

const PLAIN: Partial<Record<Variant, Tone>> = { body: 'text', detail: 'muted', caption: 'muted' };

export function Text({ variant = 'body', tone, color, figures, center, grow, style, ...rest }: Props) {
  const palette = usePalette();
  return (
    <NativeText
      style={[
        typeOf(variant),
        inkOf(color ?? palette[tone ?? PLAIN[variant] ?? 'heading']),
        figures && styles.figures,
        center && styles.center,
        grow && styles.grow,
        style,
      ]}
      {...rest}
    />
  );
}

const typeOf = styleFor((variant: Variant) => typeScale[variant]);
const inkOf = styleFor((color: string) => ({ color }));
const styles = StyleSheet.create({
  figures: { fontVariant: ['tabular-nums'] },
  center: { textAlign: 'center' },
  grow: { flex: 1, minWidth: 0 },
});
