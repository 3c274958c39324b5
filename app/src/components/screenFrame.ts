import { createContext } from 'react';

/** What the navigators draw around a screen. Screens read it here, so that Sign in can load without them. */
export const ScreenFrame = createContext({ hasHeader: false, headerHeight: 0, hasTabBar: false });
