import { createContext, use } from 'react';
import { colors } from './tokens';

const PALETTES = {
  dark: {
    page: colors.plum,
    card: colors.plumCard,
    border: colors.plumBorder,
    text: colors.white,
    heading: colors.white,
    muted: colors.silver,
    accent: colors.brightGold,
    good: colors.greenOnDark,
    bad: colors.redOnDark,
    selected: colors.gold,
    onSelected: colors.plum,
    unavailable: colors.mauve,
  },
  light: {
    page: colors.lavender,
    card: colors.white,
    border: colors.hairline,
    text: colors.ink,
    heading: colors.plum,
    muted: colors.slate,
    accent: colors.bronze,
    good: colors.green,
    bad: colors.destructive,
    selected: colors.plum,
    onSelected: colors.white,
    unavailable: colors.paleMauve,
  },
};

export type SurfaceName = keyof typeof PALETTES;
export type Tone = 'text' | 'heading' | 'muted' | 'accent' | 'good' | 'bad';

/** Parts take their colours from the surface that they stand on. */
export const Surface = createContext<SurfaceName>('dark');
export const usePalette = () => PALETTES[use(Surface)];
export const paletteOf = (surface: SurfaceName) => PALETTES[surface];
