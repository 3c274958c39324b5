import { useWindowDimensions } from 'react-native';
import { WIDE_SCREEN } from '@/theme/tokens';

export const useIsWide = () => useWindowDimensions().width >= WIDE_SCREEN;
