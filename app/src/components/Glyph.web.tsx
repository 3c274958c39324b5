import { styleFor } from '@/theme/styleFor';
import Ionicons from '@expo/vector-icons/Ionicons';
import { Text } from 'react-native';
import type { GlyphProps } from './Glyph';

/** The library's component would download all its icons. The build makes a font of those that the source names. */
export function Glyph({ name, size, color }: GlyphProps) {
  return (
    <Text aria-hidden style={[faceOf(size), inkOf(color)]}>
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
}

const faceOf = styleFor(
  (size: number) => ({ fontFamily: 'Ionicons', fontSize: size, width: size, userSelect: 'none' }) as const,
);
const inkOf = styleFor((color: string) => ({ color }));
