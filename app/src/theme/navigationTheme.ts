import type { Theme } from '@react-navigation/native';
import { colors, fonts } from './tokens';

// Each weight is a family of its own; asking for bold as well would thicken it twice.
const face = (fontFamily: string) => ({ fontFamily, fontWeight: 'normal' as const });

export const navigationTheme: Theme = {
  dark: true,
  colors: {
    primary: colors.brightGold,
    background: colors.plum,
    card: colors.bar,
    text: colors.white,
    border: colors.bar,
    notification: colors.destructive,
  },
  fonts: {
    regular: face(fonts.regular),
    medium: face(fonts.bold),
    bold: face(fonts.bold),
    heavy: face(fonts.bold),
  },
};
