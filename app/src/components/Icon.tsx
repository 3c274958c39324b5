import { type Tone, usePalette } from '@/theme/surface';
import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
  color?: string;
}

export const Icon = memo(function Icon({ name, size = 20, tone = 'accent', color }: Props) {
  const palette = usePalette();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? palette[tone]} />;
});
