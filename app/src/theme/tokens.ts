import type { Role } from '@fcl/core/protocol/cricket';
import { Platform, type TextStyle } from 'react-native';

export const colors = {
  plum: '#2B0540',
  plumCard: '#3A0A57',
  plumBorder: '#4D1670',
  bar: '#4B1D6B',
  gold: '#DA9306',
  brightGold: '#F4B400',
  lavender: '#F8F5FB',
  lilac: '#EDE4F5',
  mauve: '#70488C',
  paleMauve: '#D3C6DF',
  white: '#FFFFFF',
  silver: '#DDDDDD',
  hairline: '#E5E7EB',
  ink: '#111827',
  slate: '#4B5563',
  inputBorder: '#8F7FA0',
  cream: '#FFF7E6',
  bronze: '#8A5B00',
  green: '#166534',
  paleGreen: '#DCFCE7',
  greenOnDark: '#86EFAC',
  red: '#991B1B',
  paleRed: '#FEE2E2',
  redOnDark: '#F87171',
  destructive: '#B91C1C',
  scrim: 'rgba(17, 2, 26, 0.65)',
  clear: 'transparent',
} as const;

const ROLE_COLORS: Record<Role, string> = {
  bat: '#BFDBFE',
  bowl: '#FBCFE8',
  ar: '#BBF7D0',
  wk: '#FDE68A',
};

/** A fill for plum text. */
export const roleColor = (role: Role | null) => (role ? ROLE_COLORS[role] : colors.lilac);

/** A browser draws in the system's font until ours arrives. */
const family = (name: string) => (Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name);

export const fonts = {
  regular: family('Inter_400Regular'),
  medium: family('Inter_600SemiBold'),
  bold: family('Inter_700Bold'),
};

export const typeScale = {
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 36 },
  hero: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 30 },
  section: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 26 },
  cardTitle: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 23 },
  label: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  detail: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 19 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 17 },
} satisfies Record<string, TextStyle>;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20 } as const;
export const radius = { control: 12, card: 16, hero: 18, pill: 20 } as const;

export const TOUCH_TARGET = 44;
export const PAGE_WIDTH = 760;
/** From this width, panels stand side by side. */
export const WIDE_SCREEN = 900;

/** A television's size and type, which must read from three metres. Other screens scale them. */
export const BIG_SCREEN = {
  width: 1920,
  height: 1080,
  uprightWidth: 720,
  type: { figure: 200, title: 88, heading: 56, name: 44, body: 36, small: 24, fine: 22 },
} as const;
