import { WIDE_SCREEN } from '@/theme/tokens';
import { useWindowDimensions } from 'react-native';

export const useIsWide = () => useWindowDimensions().width >= WIDE_SCREEN;
