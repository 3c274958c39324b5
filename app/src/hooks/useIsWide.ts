import { WIDE_SCREEN } from '@/theme/tokens';
import { useWindowDimensions } from 'react-native';
import { useHeightWithoutKeyboard } from './useIsKeyboardOpen';

const SHORT_SCREEN = 480;

/** A keyboard never changes the shape, since a new layout would take the focus from the field. */
export function useScreenShape(): 'upright' | 'sideways' | 'wide' {
  const { width } = useWindowDimensions();
  const isShort = useHeightWithoutKeyboard() < SHORT_SCREEN;
  if (isShort && width > SHORT_SCREEN) return 'sideways';
  return width >= WIDE_SCREEN ? 'wide' : 'upright';
}

export const useIsWide = () => useScreenShape() === 'wide';

/** The width of the column that holds the room's hero and dock on a phone. */
export const useColumnWidth = () => useWindowDimensions().width / (useScreenShape() === 'sideways' ? 2 : 1);
