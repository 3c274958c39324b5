import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { HeaderShownContext } from '@react-navigation/elements';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The safe-area padding that no header or tab bar has already taken. */
export function useScreenInsets() {
  const { top, bottom, left, right } = useSafeAreaInsets();
  return {
    paddingTop: use(HeaderShownContext) ? 0 : top,
    paddingBottom: use(BottomTabBarHeightContext) === undefined ? bottom : 0,
    paddingLeft: left,
    paddingRight: right,
  };
}
