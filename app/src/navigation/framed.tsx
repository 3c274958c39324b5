import { ScreenFrame } from '@/components/screenFrame';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { HeaderHeightContext, HeaderShownContext } from '@react-navigation/elements';
import { type ReactNode, use, useMemo } from 'react';
import { Platform } from 'react-native';

/** A navigator's `screenLayout`. */
export const framed = ({ children }: { children: ReactNode }) => <Frame>{children}</Frame>;

function Frame({ children }: { children: ReactNode }) {
  const hasHeader = use(HeaderShownContext);
  // Only a phone's keyboard needs it, and in a browser it changes whenever the screen is covered.
  const headerHeight = Platform.OS === 'web' ? 0 : (use(HeaderHeightContext) ?? 0);
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const frame = useMemo(() => ({ hasHeader, headerHeight, hasTabBar }), [hasHeader, headerHeight, hasTabBar]);
  return <ScreenFrame value={frame}>{children}</ScreenFrame>;
}
