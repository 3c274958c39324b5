import { Column } from '@/components/Layout';
import { useIsKeyboardOpen } from '@/hooks/useIsKeyboardOpen';
import { type ReactNode, useLayoutEffect, useRef, useState } from 'react';
import { noteShift } from './lastTap';

/** Fills its screen, and tells the tap guard when a keyboard, a banner or a turn of the phone moves all that is in it. */
export function ShiftGuard({ children }: { children: ReactNode }) {
  const isTyping = useIsKeyboardOpen();
  const [height, setHeight] = useState<number>();
  const last = useRef({ height, isTyping });
  useLayoutEffect(() => {
    const isFirstMeasure = last.current.height === undefined;
    if (last.current.isTyping !== isTyping || !isFirstMeasure) noteShift();
    last.current = { height, isTyping };
  }, [height, isTyping]);
  return (
    <Column
      grow
      gap={0}
      testID={`frame ${height} ${isTyping}`}
      // A screen that is covered measures 0.
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setHeight(Math.round(layout.height))}
    >
      {children}
    </Column>
  );
}
