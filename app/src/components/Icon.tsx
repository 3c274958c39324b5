import { type Tone, usePalette } from '@/theme/surface';
import { memo } from 'react';
import { Glyph, type GlyphProps } from './Glyph';

export type IconName = GlyphProps['name'];

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
  color?: string;
}

export const Icon = memo(function Icon({ name, size = 20, tone = 'accent', color }: Props) {
  const palette = usePalette();
  return <Glyph name={name} size={size} color={color ?? palette[tone]} />;
});
